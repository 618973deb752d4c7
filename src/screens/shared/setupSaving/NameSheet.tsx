import { useRef, type ReactElement } from 'react';
import { useFormik } from 'formik';
import { object } from 'yup';
import { TextField } from '../../../component/controls/TextField';
import type { VisibilityProps } from '../../../component/overlays/Sheet';
import { CharacterCounter } from '../../../component/text/CharacterCounter';
import type { RecordIdentity } from '../../../types/records';
import { MAX_NAME_LENGTH, nameSchema } from '../../../utils/forms/fieldSchemas';
import { countCodePoints } from '../../../utils/text/text';
import { useDependencies } from '../DependenciesContext';
import { FormSheet } from '../storage/FormSheet';
import { useFormSave, type SaveAction } from '../storage/useFormSave';

const validationSchema = object({ name: nameSchema });

interface NameSheetProps extends VisibilityProps {
  title: string;
  /** Absent for a new record. */
  initialName?: string;
  successMessage: string;
  /** Returns the action that saves the record. A new record takes `identity`. */
  createSaveAction(trimmedName: string, identity: RecordIdentity): SaveAction;
  onSaved?(recordId: string): void;
}

/** Asks for the name of a set-up or a sequence, and saves the record. */
export function NameSheet({
  initialName = '',
  successMessage,
  createSaveAction,
  onSaved,
  ...sheetProps
}: NameSheetProps): ReactElement {
  const { generateId, getCurrentDate } = useDependencies();
  const formSave = useFormSave();
  // Set from the first submit until the sheet closes, so that a double tap or a retry saves one record.
  const identityRef = useRef<RecordIdentity>(null);
  const form = useFormik({
    initialValues: { name: initialName },
    enableReinitialize: true,
    validationSchema,
    async onSubmit({ name }) {
      identityRef.current ??= { id: generateId(), createdAt: getCurrentDate().toISOString() };
      const action = createSaveAction(name.trim(), identityRef.current);
      if (await formSave.saveChange(action, successMessage)) {
        sheetProps.onClose();
        onSaved?.(action.payload.id);
      }
    },
  });
  const nameLength = countCodePoints(form.values.name.trim());

  // A form that closed before it was submitted reopens with its text.
  function handleDismiss(): void {
    if (identityRef.current !== null) {
      identityRef.current = null;
      form.resetForm();
    }
  }

  return (
    <FormSheet
      {...sheetProps}
      formSave={formSave}
      onSubmit={form.submitForm}
      onReset={form.resetForm}
      onDismiss={handleDismiss}
    >
      <TextField
        autoFocus
        label="Name"
        testID="setup-name-input"
        returnKeyType="done"
        submitBehavior="submit"
        value={form.values.name}
        error={form.submitCount > 0 || nameLength > MAX_NAME_LENGTH ? form.errors.name : undefined}
        accessory={<CharacterCounter text={form.values.name} maxLength={MAX_NAME_LENGTH} />}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
