import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDraftValues } from '../../../component/hooks/useDraft';
import { Card } from '../../../component/layout/Card';
import { Divider } from '../../../component/layout/Divider';
import { AppText } from '../../../component/text/AppText';
import { ColorDot } from '../../../component/text/ColorDot';
import { SPACING } from '../../../component/theme/tokens';
import type { SimulationTable } from '../../../types/simulationResult';
import { expandUnits } from '../../../utils/text/speech';
import type { SimulationDraftProps } from './useSimulationDraft';

type Row = SimulationTable['rows'][number];

/** With less width for each column, times the font scale, a table scrolls sideways. */
const MIN_COLUMN_WIDTH = 48;

function describeRow(
  { name, detail, cells, outcome }: Row,
  columnNames: readonly string[],
): string {
  const values = cells.map((cell, index) => `${columnNames[index]}: ${cell}`);
  return expandUnits([`${name}, ${detail}`, ...values, outcome ?? []].flat().join('. '));
}

const RowHeader = memo(function RowHeader({
  name,
  detail,
  dotColor,
}: Pick<Row, 'name' | 'detail' | 'dotColor'>): ReactElement {
  return (
    <View style={styles.rowHeader}>
      <ColorDot color={dotColor} />
      <View>
        <AppText variant="footnoteStrong">{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
    </View>
  );
});

function TableRows({ draft, index }: SimulationDraftProps & { index: number }): ReactElement[] {
  const { rows = [], columnNames = [] } = useDraftValues(draft).tables[index] ?? {};
  return rows.map(row => (
    <View key={row.name} accessible aria-label={describeRow(row, columnNames)} style={styles.row}>
      <RowHeader name={row.name} detail={row.detail} dotColor={row.dotColor} />
      {row.cells.map((cell, columnIndex) => (
        <AppText key={columnIndex} variant="caption" style={styles.cell}>
          {cell}
        </AppText>
      ))}
      {row.outcome !== undefined && (
        <AppText
          variant="footnoteStrong"
          color="danger"
          style={[styles.cell, { flex: columnNames.length - row.cells.length }]}
        >
          {row.outcome}
        </AppText>
      )}
    </View>
  ));
}

export function TableCards({ draft }: SimulationDraftProps): ReactElement[] {
  const { fontScale } = useWindowDimensions();
  return draft.committedValues.tables.map(({ title, caption, columnNames }, index) => {
    const width = (columnNames.length + 1) * MIN_COLUMN_WIDTH * fontScale;
    return (
      <Card key={title} style={styles.card}>
        <AppText variant="bodyStrong" role="heading">
          {title}
        </AppText>
        <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.fill}>
          <View style={[styles.fill, { width }]}>
            <View aria-hidden style={[styles.row, styles.header]}>
              <View style={styles.rowHeader} />
              {columnNames.map(name => (
                <AppText key={name} variant="caption" color="textMuted" style={styles.columnName}>
                  {name}
                </AppText>
              ))}
            </View>
            <Divider />
            <TableRows draft={draft} index={index} />
          </View>
        </ScrollView>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.xs },
  header: { paddingTop: 0, paddingBottom: SPACING.xs },
  rowHeader: { flex: 1.15, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  // A long name extends into the space beside the name before it.
  columnName: { flex: 1, textAlign: 'right', marginLeft: -SPACING.md },
});
