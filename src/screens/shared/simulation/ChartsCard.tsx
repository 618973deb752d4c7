import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chart } from '../../../component/charts/Chart';
import { ChartMarker } from '../../../component/charts/ChartMarker';
import { PillButton } from '../../../component/controls/PillButton';
import { useDraftValues } from '../../../component/hooks/useDraft';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Card } from '../../../component/layout/Card';
import { AppText } from '../../../component/text/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '../../../component/theme/tokens';
import type { SimulationAction, SimulationChart } from '../../../types/simulationResult';
import { useRunAction } from './useRunAction';
import type { SimulationDraftProps } from './useSimulationDraft';

const ChartAction = memo(function ChartAction({
  draft,
  action,
}: SimulationDraftProps & { action: SimulationAction }): ReactElement {
  const runAction = useRunAction(draft);
  return (
    <PillButton
      variant="link"
      icon={action.icon}
      label={action.label}
      onPress={() => runAction(action)}
    />
  );
});

interface ChartViewProps {
  chart: SimulationChart;
  /** The chart shares its row, so its header has no space for the detail. */
  isHalfWidth: boolean;
  isCompact: boolean;
  action: ReactElement | undefined;
}

function ChartView({ chart, isHalfWidth, isCompact, action }: ChartViewProps): ReactElement {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `dataKey` stands for what `createData` reads
  const data = useMemo(chart.createData, [chart.dataKey]);
  return (
    <View style={isHalfWidth && styles.column}>
      <Chart
        title={chart.title}
        detail={isHalfWidth ? undefined : chart.detail}
        description={chart.description}
        data={data}
        isCompact={isCompact}
      >
        {chart.marker !== null && <ChartMarker {...chart.marker} />}
      </Chart>
      {chart.caption !== undefined && (
        <View style={styles.footer}>
          <AppText variant="caption" color="textMuted" style={styles.caption}>
            {chart.caption}
          </AppText>
          {action}
        </View>
      )}
    </View>
  );
}

export function ChartsCard({ draft }: SimulationDraftProps): ReactElement {
  const { isTablet, isNarrow, isShort } = useWindowLayout();
  const { charts } = useDraftValues(draft);
  const isHalfWidth = charts.length === 2 && !isNarrow && !isShort;
  return (
    <Card padding="rows" style={[styles.card, isHalfWidth && styles.row]}>
      {charts.map((chart, index) => {
        const action = draft.committedValues.charts[index]?.action;
        return (
          <ChartView
            key={chart.title}
            chart={chart}
            isHalfWidth={isHalfWidth}
            isCompact={!isTablet}
            action={action && <ChartAction draft={draft} action={action} />}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: 2 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  caption: { flexGrow: 1, flexBasis: 140 },
});
