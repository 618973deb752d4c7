import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { nameSchema } from '../../../utils/forms/fieldSchemas';
import { FormSheet } from '../storage/FormSheet';
import { useFormSave, type SaveAction } from '../storage/useFormSave';
import { SetupNameField } from './SetupNameField';

const validationSchema = object({ name: nameSchema });

interface NameSheetProps {
  isVisible: boolean;
  title: string;
  initialName: string;
  successMessage: string;
  /** Returns the action that saves the record under the trimmed `name`. */
  createSaveAction(name: string): SaveAction;
  onSaved?(): void;
  onClose(): void;
  onDismiss?(): void;
}

/** Asks for the name of a set-up or a sequence, and saves the record. */
export function NameSheet({
  initialName,
  successMessage,
  createSaveAction,
  onSaved,
  ...sheetProps
}: NameSheetProps): ReactElement {
  const formSave = useFormSave();
  const form = useFormik({
    initialValues: { name: initialName },
    validationSchema,
    async onSubmit({ name }) {
      if (await formSave.saveChange(createSaveAction(name.trim()), successMessage)) {
        sheetProps.onClose();
        onSaved?.();
      }
    },
  });

  return (
    <FormSheet
      {...sheetProps}
      formSave={formSave}
      onSubmit={form.submitForm}
      onReset={() => form.resetForm({ values: { name: initialName } })}
    >
      <SetupNameField form={form} />
    </FormSheet>
  );
}
