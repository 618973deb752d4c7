import type { ReactElement } from 'react';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { Chart, type ChartProps } from './Chart';

interface ChartCardProps extends ChartProps {
  /** Shown under the chart. */
  caption?: string;
}

export function ChartCard({ caption, ...chartProps }: ChartCardProps): ReactElement {
  return (
    <Card>
      <Chart {...chartProps} />
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
    </Card>
  );
}
