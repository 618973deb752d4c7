import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { Chart, type ChartProps } from './Chart';

interface ChartCardProps extends ChartProps {
  /** Shown under the chart. */
  caption?: string;
  /** Takes the spare height of the parent. */
  fillsHeight?: boolean;
}

export function ChartCard({
  caption,
  fillsHeight = false,
  ...chartProps
}: ChartCardProps): ReactElement {
  return (
    <Card style={fillsHeight && styles.fill}>
      <Chart {...chartProps} />
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
