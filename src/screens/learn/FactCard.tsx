import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { FONTS, SPACING } from '../../component/theme/tokens';
import { preventUnitBreaks } from '../../utils/text/text';

interface FactCardProps {
  text: string;
  factNumber: number;
}

export const FactCard = memo(function FactCard({ text, factNumber }: FactCardProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <Card style={[styles.card, !hasLargeText && styles.row]}>
      <AppText aria-hidden variant="symbol" color="accentText" style={styles.number}>
        {factNumber}
      </AppText>
      <AppText variant="symbol" style={styles.text}>
        {preventUnitBreaks(text)}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, marginBottom: SPACING.sm },
  row: { flexDirection: 'row' },
  number: { minWidth: SPACING.xl, fontFamily: FONTS.serifSemiBold },
  text: { flexShrink: 1, fontFamily: FONTS.serif },
});
