import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { Statistic } from '../../component/text/Statistic';
import { SPACING } from '../../component/theme/tokens';
import { createDeviationReadout, formatSpread } from '../../utils/simulations/prism/prismReadout';
import type { PrismDraftProps } from './usePrismDraft';
import { useTracedPrism } from './useTracedPrism';

interface ValueProps extends PrismDraftProps {
  variant: 'number' | 'numberLarge';
}

function Deviation({
  draft,
  variant,
  name,
}: ValueProps & { name: 'red' | 'violet' }): ReactElement {
  const { spectrum, precision } = useTracedPrism(draft);
  const { label, dotColor, value, tone } = createDeviationReadout(spectrum[name], precision);
  return (
    <Statistic
      label={label}
      dotColor={dotColor}
      value={value}
      variant={variant}
      color={tone === 'danger' ? 'danger' : 'text'}
      valueTestID={`prism-${name}-deviation`}
    />
  );
}

function Spread({ draft, variant }: ValueProps): ReactElement {
  const { spectrum, precision } = useTracedPrism(draft);
  const value = formatSpread(spectrum, precision);
  return <Statistic label="Spread" value={value} variant={variant} valueTestID="prism-spread" />;
}

export function PrismReadout({ draft }: PrismDraftProps): ReactElement {
  const { isWide, isNarrow, isShort, hasLargeText } = useWindowLayout();
  const variant = isNarrow || isShort ? 'number' : 'numberLarge';
  return (
    <Card style={[!isWide && styles.underCanvas, !hasLargeText && styles.row]}>
      <View style={!hasLargeText && styles.red}>
        <Deviation draft={draft} variant={variant} name="red" />
      </View>
      <View style={!hasLargeText && styles.violet}>
        <Deviation draft={draft} variant={variant} name="violet" />
      </View>
      <View style={!hasLargeText && styles.spread}>
        <Spread draft={draft} variant={variant} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  underCanvas: { marginTop: SPACING.sm },
  // The columns have fixed proportions, so a longer value cannot wrap the row and move the sliders.
  row: { flexDirection: 'row', gap: 0 },
  red: { flex: 38 },
  violet: { flex: 42 },
  spread: { flex: 22 },
});
