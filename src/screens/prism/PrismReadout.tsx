import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { Statistic } from '../../component/text/Statistic';
import { SPACING } from '../../component/theme/tokens';
import { formatDeviation, formatSpread } from '../../utils/prism/prismReadout';
import { capitalizeFirstLetter } from '../../utils/text';
import { useTracedPrism, type PrismDraftProps } from './usePrismDraft';

export function PrismReadout({ draft }: PrismDraftProps): ReactElement {
  const { spectrum, precision } = useTracedPrism(draft);
  const { isNarrow, hasLargeText } = useWindowLayout();
  const variant = isNarrow ? 'number' : 'numberLarge';
  return (
    <Card style={[styles.card, !hasLargeText && styles.row]}>
      {[spectrum.red, spectrum.violet].map(ray => (
        <View key={ray.line.name} style={!hasLargeText && styles.deviation}>
          <Statistic
            label={`${capitalizeFirstLetter(ray.line.name)} deviation`}
            dotColor={ray.line.color}
            value={formatDeviation(ray, precision)}
            variant={variant}
            color={ray.kind === 'exited' ? 'text' : 'danger'}
            valueTestID={`prism-${ray.line.name}-deviation`}
          />
        </View>
      ))}
      <View style={!hasLargeText && styles.spread}>
        <Statistic
          label="Spread"
          value={formatSpread(spectrum, precision)}
          variant={variant}
          valueTestID="prism-spread"
        />
      </View>
    </Card>
  );
}

// The columns have fixed proportions, so a longer value cannot wrap the row and move the sliders.
const styles = StyleSheet.create({
  card: { columnGap: SPACING.xs },
  row: { flexDirection: 'row' },
  deviation: { flex: 2 },
  spread: { flex: 1 },
});
