import { useState, type ReactElement } from 'react';
import { createNumberHint } from '../../utils/forms/numberHint';
import { parseNumber } from '../../utils/text/parseDecimal';
import { DECIMAL_INPUT_PROPS } from './AppTextInput';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'suffix' | 'valueHint'> {
  /** The unit of a bare number. */
  unit?: string;
}

/** A field for a number or an expression. `error` is hidden while the text is being completed. */
export function NumberField({
  unit = '',
  value = '',
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const parsedNumber = parseNumber(value, unit);
  const isIncomplete = parsedNumber.kind === 'invalid' && parsedNumber.isIncomplete;
  const isBareNumber = parsedNumber.kind === 'valid' && parsedNumber.typedUnit === null;
  return (
    <TextField
      {...DECIMAL_INPUT_PROPS}
      {...fieldProps}
      value={value}
      error={isEditing && isIncomplete ? undefined : error}
      suffix={unit === '°' && isBareNumber ? unit : undefined}
      valueHint={createNumberHint(value, unit) ?? undefined}
      onChangeText={text => {
        setIsEditing(true);
        onChangeText?.(text);
      }}
      onBlur={event => {
        setIsEditing(false);
        onBlur?.(event);
      }}
    />
  );
}
