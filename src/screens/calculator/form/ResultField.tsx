import type { ReactElement } from 'react';
import { View, type AccessibilityProps, type ViewStyle } from 'react-native';
import { AppText } from '../../../component/text/AppText';
import type { ColorName } from '../../../component/theme/colors';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { RADII, SPACED_ROW_STYLE, SPACING } from '../../../component/theme/tokens';
import type { Quantity } from '../../../types/formula';
import { formatFormResult } from '../../../utils/formulas/form/formatFormResult';
import { speakResult } from '../../../utils/formulas/spokenText';
import { useCalculatorValues } from '../CalculatorProvider';
import { QuantityLabel } from './QuantityLabel';

interface ResultTexts {
  text: string;
  color: ColorName;
  /** The same value in a second unit. */
  conversion?: string;
  accessibilityProps: AccessibilityProps;
}

/** `absentText` stands for a quantity that has no value in the solution. */
function useResultTexts(quantity: Quantity, absentText: string): ResultTexts {
  const { form, solution } = useCalculatorValues();
  const { text, conversion } = formatFormResult(form, quantity, solution);
  return {
    text: text ?? (solution === null ? '?' : absentText),
    color: text === undefined ? 'textMuted' : 'text',
    conversion,
    accessibilityProps: {
      accessible: true,
      role: 'group',
      'aria-label': speakResult(quantity, solution),
      accessibilityHint: conversion && `${text} = ${conversion}`,
    },
  };
}

interface ResultFieldProps {
  quantity: Quantity;
  style: ViewStyle;
}

/** The main result, in the shape of a field. */
export function ResultField({ quantity, style }: ResultFieldProps): ReactElement {
  const styles = useStyles();
  const { solution } = useCalculatorValues();
  const name = (solution?.kind === 'solved' && solution.resultName) || quantity.name;
  const { text, color, conversion, accessibilityProps } = useResultTexts(
    { ...quantity, name },
    'None',
  );
  return (
    <View {...accessibilityProps} style={[styles.frame, styles.field, style]}>
      <QuantityLabel symbol={quantity.symbol} name={name} />
      <AppText variant="numberLarge" color={color} testID="calculator-result">
        {text}
      </AppText>
      {conversion !== undefined && (
        <AppText variant="caption" color="textMuted">
          = {conversion}
        </AppText>
      )}
    </View>
  );
}

function OutputRow({ quantity }: { quantity: Quantity }): ReactElement {
  const { text, color, conversion, accessibilityProps } = useResultTexts(quantity, '—');
  return (
    <View {...accessibilityProps} style={SPACED_ROW_STYLE}>
      <QuantityLabel symbol={quantity.symbol} name={quantity.name} />
      <AppText variant="bodyStrong" color={color} testID={`calculator-result-${quantity.id}`}>
        {conversion === undefined ? text : `${text} = ${conversion}`}
      </AppText>
    </View>
  );
}

/** The results that follow from the main one. */
export function OutputList({ outputs }: { outputs: readonly Quantity[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.list]}>
      {outputs.map(output => (
        <OutputRow key={output.id} quantity={output} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    backgroundColor: colors.accentSurface,
  },
  field: { minHeight: 62, alignSelf: 'flex-start', gap: 2, borderColor: colors.accent },
  list: { width: '100%', gap: SPACING.xs, borderColor: colors.accentSurface },
}));
