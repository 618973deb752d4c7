import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../component/controls/IconButton';
import { Card } from '../../../component/layout/Card';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import type { Analysis } from '../../../utils/practical/analyzeReadings';
import {
  BLANK_READING,
  MAX_READING_COUNT,
  READING_LIMIT_MESSAGE,
} from '../../../utils/practical/practicals';
import { ReadingRow } from './ReadingRow';
import { TableLine } from './TableLine';
import type { ReadingsEditor } from './useReadingsEditor';

const SINE_HEADINGS = ['sin θ₁', 'sin θ₂'];

interface ReadingsTableProps {
  editor: ReadingsEditor;
  analysis: Analysis;
  /** Leaves out the column of each reading's own index. */
  hidesIndex?: boolean;
}

/** The editable readings. It ends with a blank row, so that typing can continue without a tap. */
export function ReadingsTable({
  editor,
  analysis,
  hidesIndex = false,
}: ReadingsTableProps): ReactElement {
  const { readings, rowActions, canUndo, undoChange } = editor;
  const [menuRowIndex, setMenuRowIndex] = useState<number | null>(null);
  const isFull = readings.length >= MAX_READING_COUNT;
  const valueHeadings = hidesIndex ? SINE_HEADINGS : [...SINE_HEADINGS, 'n'];
  const anglePrefix = analysis.method.angleReference === 'surface' ? '90°−' : '';

  return (
    <Card padding="none">
      <View style={styles.headings}>
        <TableLine
          values={valueHeadings}
          valueVariant="footnoteStrong"
          valueColor="textMuted"
          button={
            <IconButton
              icon="undo"
              label="Undo"
              isRepeatable
              disabled={!canUndo}
              onPress={undoChange}
            />
          }
        >
          <AppText
            aria-hidden
            variant="footnoteStrong"
            color="incidenceAngle"
            style={styles.heading}
          >
            {anglePrefix}θ₁
          </AppText>
          <AppText
            aria-hidden
            variant="footnoteStrong"
            color="refractionAngle"
            style={styles.heading}
          >
            {anglePrefix}θ₂
          </AppText>
        </TableLine>
      </View>
      {(isFull ? readings : [...readings, BLANK_READING]).map((reading, index) => {
        const menuState = index === menuRowIndex ? 'open' : 'closed';
        return (
          // The index is the key, so that the blank row keeps its focus when it becomes a reading.
          <ReadingRow
            key={index}
            rowIndex={index}
            reading={reading}
            method={analysis.method}
            isOutlier={analysis.measurements[index]?.status === 'outlier'}
            valueCount={valueHeadings.length}
            menuState={index < readings.length ? menuState : 'none'}
            actions={rowActions}
            onOpenMenu={setMenuRowIndex}
          />
        );
      })}
      {isFull && (
        <AppText variant="footnote" color="textMuted" style={styles.limit}>
          {READING_LIMIT_MESSAGE}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headings: { paddingLeft: SPACING.md },
  heading: { textAlign: 'center' },
  limit: { padding: SPACING.md },
});
