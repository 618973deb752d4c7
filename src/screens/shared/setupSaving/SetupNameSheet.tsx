import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '../../../component/controls/Button';
import { Columns } from '../../../component/layout/Columns';
import { Sheet } from '../../../component/overlays/Sheet';
import { ErrorText } from '../../../component/text/ErrorText';
import { nameSchema } from '../../../utils/forms/fieldSchemas';
import { SetupNameField } from './SetupNameField';

const validationSchema = object({ name: nameSchema });

interface SetupNameSheetProps {
  isVisible: boolean;
  title: string;
  initialName: string;
  /** Receives the trimmed name and resolves to whether it was stored. */
  onSave(name: string): Promise<boolean>;
  onClose(): void;
}

/** Asks for a name. Cancel discards the typed text, and any other way of closing keeps it. */
export function SetupNameSheet({
  isVisible,
  title,
  initialName,
  onSave,
  onClose,
}: SetupNameSheetProps): ReactElement {
  const form = useFormik({
    initialValues: { name: initialName },
    validationSchema,
    async onSubmit({ name }, { setStatus }) {
      setStatus(undefined);
      if (await onSave(name.trim())) {
        onClose();
      } else {
        setStatus('writeFailed');
      }
    },
  });

  function cancelEdit(): void {
    form.resetForm({ values: { name: initialName } });
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <SetupNameField form={form} />
      {form.status === 'writeFailed' && (
        <ErrorText message="This is not stored yet. Tap Save to try again." />
      )}
      <Columns>
        <Button label="Cancel" variant="secondary" onPress={cancelEdit} />
        <Button label="Save" onPress={form.submitForm} />
      </Columns>
    </Sheet>
  );
}
