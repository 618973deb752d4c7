import type { FormikProps } from 'formik';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { TextField } from '../../../component/controls/TextField';
import { AppText } from '../../../component/text/AppText';
import { SPACING, TRANSITION_DURATION_MS } from '../../../component/theme/tokens';
import { MAX_NAME_LENGTH } from '../../../utils/forms/fieldSchemas';
import { countCodePoints } from '../../../utils/text/text';

export function SetupNameField({ form }: { form: FormikProps<{ name: string }> }): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const nameLength = countCodePoints(form.values.name.trim());
  const isTooLong = nameLength > MAX_NAME_LENGTH;

  // `autoFocus` acts while the modal is still opening, when the focus can be lost.
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <TextField
      ref={inputRef}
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
