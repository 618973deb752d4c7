import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Card } from '../../../component/layout/Card';
import { SPACING } from '../../../component/theme/tokens';
import { ReflectanceChart, RefractionChart } from './BoundaryCharts';
import type { BoundaryDraftProps } from './useBoundaryDraft';

interface ChartsCardProps extends BoundaryDraftProps {
  /** Shown under the charts. */
  children: ReactNode;
}

export function ChartsCard({ draft, children }: ChartsCardProps): ReactElement {
  const { isTablet, isNarrow } = useWindowLayout();
  const { showRefractionChart, showReflectanceChart } = draft.committedValues.options;
  const isHalfWidth = showRefractionChart && showReflectanceChart && !isTablet && !isNarrow;
  const chartProps = { draft, isHalfWidth, isCompact: !isTablet };
  return (
    <Card padding="rows" style={styles.card}>
      <View style={[styles.charts, isHalfWidth && styles.row]}>
        {showRefractionChart && (
          <View style={isHalfWidth && styles.column}>
            <RefractionChart {...chartProps} />
          </View>
        )}
        {showReflectanceChart && (
          <View style={isHalfWidth && styles.column}>
            <ReflectanceChart {...chartProps} />
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm },
  charts: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
