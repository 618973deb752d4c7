import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { TextField } from '../../../component/controls/TextField';
import { CharacterCounter } from '../../../component/text/CharacterCounter';
import { MAX_NAME_LENGTH } from '../../../utils/forms/fieldSchemas';
import { countCodePoints } from '../../../utils/text/text';

export function SetupNameField({ form }: { form: FormikProps<{ name: string }> }): ReactElement {
  const nameLength = countCodePoints(form.values.name.trim());
  const isTooLong = nameLength > MAX_NAME_LENGTH;

  return (
    <TextField
      autoFocus
      label="Name"
      testID="setup-name-input"
      returnKeyType="done"
      submitBehavior="submit"
      value={form.values.name}
      error={form.submitCount > 0 || isTooLong ? form.errors.name : undefined}
      accessory={<CharacterCounter length={nameLength} maxLength={MAX_NAME_LENGTH} />}
      onChangeText={form.handleChange('name')}
      onSubmitEditing={form.submitForm}
    />
  );
}
