import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormikProps } from 'formik';
import { NumberField } from '../../component/controls/NumberField';
import { TextField } from '../../component/controls/TextField';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import type { MaterialFormValues } from '../../utils/materials/materialForm';

interface MaterialFieldProps extends ComponentProps<typeof TextField> {
  form: FormikProps<MaterialFormValues>;
  name: keyof MaterialFormValues;
  /** Shown under the field until an error replaces it. */
  hint?: string;
  isNumeric?: boolean;
}

export function MaterialField({
  form,
  name,
  hint,
  isNumeric = false,
  ...fieldProps
}: MaterialFieldProps): ReactElement {
  const Field = isNumeric ? NumberField : TextField;
  const value = form.values[name];
  const error = value !== '' || form.touched[name] ? form.errors[name] : undefined;
  return (
    <View style={styles.field}>
      <Field
        {...fieldProps}
        value={value}
        error={error}
        onChangeText={form.handleChange(name)}
        onBlur={() => form.setFieldTouched(name)}
      />
      {hint !== undefined && error === undefined && (
        <AppText variant="footnote" color="textMuted" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  hint: { paddingHorizontal: SPACING.md },
});
