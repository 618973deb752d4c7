import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../component/controls/TextField';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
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
      accessory={
        <AppText
          variant="caption"
          color={isTooLong ? 'danger' : 'textMuted'}
          aria-label={`${nameLength} of ${MAX_NAME_LENGTH} characters`}
          style={styles.counter}
        >
          {nameLength}/{MAX_NAME_LENGTH}
        </AppText>
      }
      onChangeText={form.handleChange('name')}
      onSubmitEditing={form.submitForm}
    />
  );
}

const styles = StyleSheet.create({
  counter: { paddingRight: SPACING.md },
});
