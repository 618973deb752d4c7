import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../component/layout/Card';
import { Formula } from '../../../component/math/Formula';
import { AppText, TEXT_VARIANTS } from '../../../component/text/AppText';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../component/theme/tokens';
import { readInputs } from '../../../utils/formulas/form/readForm';
import { getModel } from '../../../utils/formulas/quantities';
import { describeMissingValues } from '../../../utils/formulas/summarizeProblem';
import type { CalculatorValues } from '../CalculatorProvider';

/** The selected formula's equation, and what is missing for a result. */
export function HintCard({
  form,
  errors,
}: Pick<CalculatorValues, 'form' | 'errors'>): ReactElement {
  return (
    <Card style={styles.card}>
      <Formula
        notation={getModel(form).equation}
        size={TEXT_VARIANTS.title.fontSize}
        maxFontScale={MAX_BAR_FONT_SCALE}
      />
      <AppText variant="footnote" color="textMuted" style={styles.message}>
        {errors === undefined
          ? describeMissingValues(readInputs(form))
          : 'Correct the marked values to see the result.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs },
  message: { textAlign: 'center' },
});
