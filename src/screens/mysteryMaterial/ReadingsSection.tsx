import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import type { Analysis } from '../../utils/practical/analyzeReadings';
import { formatIndexResult } from '../../utils/practical/resultText';
import { formatCount } from '../../utils/text/text';
import { ReadingsTable } from '../shared/readings/ReadingsTable';
import { SineGraphView } from '../shared/readings/SineGraphView';
import type { ReadingsEditor } from '../shared/readings/useReadingsEditor';

const GRAPH_HEIGHT = 250;

interface ReadingsSectionProps {
  editor: ReadingsEditor;
  analysis: Analysis;
  /** Until then, finding the index from the graph is the pupil's task. */
  isRevealed: boolean;
}

/** The graph and the table, side by side where both fit. */
export function ReadingsSection({
  editor,
  analysis,
  isRevealed,
}: ReadingsSectionProps): ReactElement {
  const { result } = analysis;
  return (
    <View style={styles.section}>
      <View style={styles.column}>
        <Card>
          <View style={styles.heading}>
            <AppText variant="bodyStrong" role="heading">
              sin θ₁ against sin θ₂
            </AppText>
            <AppText variant="footnoteStrong" color="refractionAngle">
              {isRevealed && result !== null
                ? `n = ${formatIndexResult(result)}`
                : formatCount(editor.readings.length, 'reading')}
            </AppText>
          </View>
          <SineGraphView analysis={analysis} height={GRAPH_HEIGHT} />
          <AppText variant="footnote" color="textMuted">
            The slope of the line through readings at several angles is the refractive index.
          </AppText>
        </Card>
      </View>
      <View style={styles.column}>
        <ReadingsTable editor={editor} analysis={analysis} hidesIndex={!isRevealed} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, paddingVertical: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
