import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chart } from '../../../component/charts/Chart';
import { ChartMarker } from '../../../component/charts/ChartMarker';
import { DraftText, DraftValue } from '../../../component/controls/DraftValue';
import { PillButton } from '../../../component/controls/PillButton';
import { useDraftValues } from '../../../component/hooks/useDraft';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Card } from '../../../component/layout/Card';
import { AppText } from '../../../component/text/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '../../../component/theme/tokens';
import type { SimulationChart, SimulationResult } from '../../../types/simulationResult';
import { useRunAction } from './useRunAction';
import type { SimulationDraftProps } from './useSimulationDraft';

interface ChartViewProps extends SimulationDraftProps {
  /** As last committed. */
  chart: SimulationChart;
  /** The chart shares its row, so its header has no space for the detail. */
  isHalfWidth: boolean;
  isCompact: boolean;
}

function ChartView({ draft, chart, isHalfWidth, isCompact }: ChartViewProps): ReactElement {
  const { title, description, caption, action } = chart;
  const runAction = useRunAction(draft);

  function selectChart({ charts }: SimulationResult): SimulationChart {
    return charts.find(other => other.title === title) ?? chart;
  }

  const { dataKey, createData } = selectChart(
    useDraftValues(draft, result => selectChart(result).dataKey),
  );
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `dataKey` stands for what `createData` reads
  const data = useMemo(createData, [dataKey]);
  return (
    <View style={isHalfWidth ? styles.column : styles.fill}>
      <Chart
        title={title}
        detail={
          !isHalfWidth && (
            <DraftText draft={draft} selectText={result => selectChart(result).detail} />
          )
        }
        description={description}
        data={data}
        isCompact={isCompact}
      >
        <DraftValue draft={draft} selectValue={result => selectChart(result).marker}>
          {marker => marker !== null && <ChartMarker {...marker} />}
        </DraftValue>
      </Chart>
      {caption !== undefined && (
        <View style={styles.footer}>
          <AppText variant="caption" color="textMuted" style={styles.caption}>
            <DraftText draft={draft} selectText={result => selectChart(result).caption} />
          </AppText>
          {action !== undefined && (
            <PillButton
              variant="link"
              icon={action.icon}
              label={action.label}
              onPress={() => runAction(action)}
            />
          )}
        </View>
      )}
    </View>
  );
}

export function ChartsCard({ draft }: SimulationDraftProps): ReactElement {
  const { isTablet, isNarrow, isShort } = useWindowLayout();
  const { charts } = draft.committedValues;
  const isHalfWidth = charts.length === 2 && !isNarrow && !isShort && !isTablet;
  return (
    <Card padding="rows" style={[styles.card, isHalfWidth && styles.row]}>
      {charts.map(chart => (
        <ChartView
          key={chart.title}
          draft={draft}
          chart={chart}
          isHalfWidth={isHalfWidth}
          isCompact={!isTablet}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: 2 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  fill: { flexGrow: 1 },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  caption: { flexGrow: 1, flexBasis: 140 },
});
