import { useFormik } from 'formik';
import type { TextInputProps } from 'react-native';
import { object } from 'yup';
import { createNumberSchema } from '../../utils/forms/fieldSchemas';
import { validateIndex } from '../../utils/forms/numberRules';
import { parseDecimal } from '../../utils/text/parseDecimal';

const indexFormSchema = object({ refractiveIndex: createNumberSchema(validateIndex) });

interface IndexForm {
  /** The props of the form's `NumberField`. */
  fieldProps: TextInputProps & { label: string; error?: string };
  submitForm(): void;
}

/** A form whose only field is a refractive index. */
export function useIndexForm(onSubmit: (refractiveIndex: number) => void): IndexForm {
  const { values, errors, handleChange, submitForm } = useFormik({
    initialValues: { refractiveIndex: '' },
    validationSchema: indexFormSchema,
    onSubmit: async submittedValues => {
      const refractiveIndex = parseDecimal(submittedValues.refractiveIndex);
      if (refractiveIndex !== null) {
        onSubmit(refractiveIndex);
      }
    },
  });
  return {
    fieldProps: {
      label: 'Refractive index',
      autoFocus: true,
      value: values.refractiveIndex,
      error: errors.refractiveIndex,
      onChangeText: handleChange('refractiveIndex'),
      onSubmitEditing: submitForm,
    },
    submitForm,
  };
}
