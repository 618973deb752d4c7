import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { Formula } from '../../component/math/Formula';
import { TEXT_VARIANTS } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';

/** A fraction cannot wrap, and at a larger scale the widest one would not fit a phone. */
const MAX_FORMULA_FONT_SCALE = 1.6;

export function FormulaBlock({ notations }: { notations: readonly string[] }): ReactElement {
  const { isNarrow } = useWindowLayout();
  const { fontSize } = isNarrow ? TEXT_VARIANTS.symbol : TEXT_VARIANTS.numberLarge;
  return (
    <Card style={styles.card}>
      {notations.map(notation => (
        <Formula
          key={notation}
          notation={notation}
          size={fontSize}
          maxFontScale={MAX_FORMULA_FONT_SCALE}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
});
