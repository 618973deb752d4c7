import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '../../../component/controls/Button';
import { Columns } from '../../../component/layout/Columns';
import { Sheet } from '../../../component/overlays/Sheet';
import { ErrorText } from '../../../component/text/ErrorText';
import { setupSaved } from '../../../store/records/setupsSlice';
import type { Setup } from '../../../types/records';
import { nameSchema } from '../../../utils/forms/fieldSchemas';
import { useFormSave } from '../storage/useFormSave';
import { SetupNameField } from './SetupNameField';

const validationSchema = object({ name: nameSchema });

interface SetupNameSheetProps {
  isVisible: boolean;
  title: string;
  initialName: string;
  successMessage: string;
  /** Returns the record to save under the trimmed `name`. */
  createSetup(name: string): Setup;
  onClose(): void;
}

/** Asks for a name. Cancel discards the text and a failed save; other ways of closing keep both. */
export function SetupNameSheet({
  isVisible,
  title,
  initialName,
  successMessage,
  createSetup,
  onClose,
}: SetupNameSheetProps): ReactElement {
  const { saveChange, discardChanges, keepChanges, error } = useFormSave();
  const form = useFormik({
    initialValues: { name: initialName },
    validationSchema,
    async onSubmit({ name }) {
      if (await saveChange(setupSaved(createSetup(name.trim())), successMessage)) {
        onClose();
      }
    },
  });

  function closeSheet(): void {
    keepChanges();
    onClose();
  }

  function cancelEdit(): void {
    discardChanges();
    form.resetForm({ values: { name: initialName } });
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={closeSheet}>
      <SetupNameField form={form} />
      {error !== undefined && <ErrorText message={error} />}
      <Columns>
        <Button label="Cancel" variant="secondary" onPress={cancelEdit} />
        <Button label="Save" onPress={form.submitForm} />
      </Columns>
    </Sheet>
  );
}
