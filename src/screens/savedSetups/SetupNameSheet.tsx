import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { Button } from '../../component/controls/Button';
import { TextField } from '../../component/controls/TextField';
import { Columns } from '../../component/layout/Columns';
import { Sheet } from '../../component/overlays/Sheet';
import { AppText } from '../../component/text/AppText';
import { ErrorText } from '../../component/text/ErrorText';
import { SPACING } from '../../component/theme/tokens';
import { MAX_NAME_LENGTH, nameSchema } from '../../utils/forms/fieldSchemas';
import { countCodePoints } from '../../utils/text';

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
  const nameLength = countCodePoints(form.values.name.trim());
  const isTooLong = nameLength > MAX_NAME_LENGTH;

  function cancelEdit(): void {
    form.resetForm({ values: { name: initialName } });
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <TextField
        label="Name"
        testID="setup-name-input"
        autoFocus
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
      {form.status === 'writeFailed' && (
        <ErrorText message="Not saved yet. Check that the device has free space, then try again." />
      )}
      <Columns>
        <Button label="Cancel" variant="secondary" onPress={cancelEdit} />
        <Button label="Save" onPress={form.submitForm} />
      </Columns>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  counter: { paddingRight: SPACING.md },
});
