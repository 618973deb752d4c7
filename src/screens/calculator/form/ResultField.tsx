import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { AppText } from '../../../component/text/AppText';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../../component/theme/tokens';
import type { Quantity } from '../../../types/formula';
import { formatFormResult } from '../../../utils/formulas/form/formatFormResult';
import { getResultQuantities } from '../../../utils/formulas/quantities';
import { speakResult } from '../../../utils/formulas/spokenText';
import { useCalculatorValues } from '../CalculatorProvider';
import { QuantityLabel } from './QuantityLabel';

interface ResultFieldProps {
  quantity: Quantity;
  style: ViewStyle;
}

export function ResultField({ quantity, style }: ResultFieldProps): ReactElement {
  const styles = useStyles();
  const { form, solution } = useCalculatorValues();
  const { id, symbol } = quantity;
  const isMainResult = getResultQuantities(form)[0]?.id === id;
  const specialName = isMainResult && solution?.kind === 'solved' ? solution.resultName : undefined;
  const name = specialName ?? quantity.name;
  const { text, conversion } = formatFormResult(form, quantity, solution);
  const placeholder = solution === null ? '?' : 'None';

  return (
    <View style={style}>
      <View
        accessible
        aria-label={speakResult({ ...quantity, name }, solution)}
        accessibilityHint={conversion && `${text} = ${conversion}`}
        style={[styles.frame, isMainResult && styles.main]}
      >
        <QuantityLabel symbol={symbol} name={name} />
        <AppText
          variant={symbol === '' ? 'bodyStrong' : 'numberLarge'}
          color={text === undefined ? 'textMuted' : 'text'}
          testID={isMainResult ? 'calculator-result' : `calculator-result-${id}`}
        >
          {text ?? placeholder}
        </AppText>
        {conversion !== undefined && (
          <AppText variant="caption" color="textMuted">
            = {conversion}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    minHeight: 62,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    gap: SPACING.xs / 2,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.accentSurface,
    backgroundColor: colors.accentSurface,
  },
  main: { borderColor: colors.accent },
}));
