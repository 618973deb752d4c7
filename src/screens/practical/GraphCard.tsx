import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { Statistic } from '../../component/text/Statistic';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materialSelectors';
import type { Analysis, IndexResult } from '../../utils/practical/analyzeReadings';
import { findMatchingMaterials } from '../../utils/practical/materialComparison';
import { formatIndexResult } from '../../utils/practical/resultText';
import { SineGraphView } from '../shared/readings/SineGraphView';

const MIN_GRAPH_HEIGHT = 210;
const TABLET_GRAPH_HEIGHT = 430;
const GRAPH_HEIGHT_FRACTION = 0.3;
/** Above this, the result cannot distinguish even water from glass. */
const MAX_CONCLUSIVE_UNCERTAINTY = 0.05;
/** With more characters in the index and the material, the count of readings does not fit. */
const MAX_SUMMARY_LENGTH = 21;

function ResultSummary({ result }: { result: IndexResult }): ReactElement {
  const { isNarrow } = useWindowLayout();
  const materials = findMatchingMaterials(result, useAppSelector(selectMaterialsById));
  const isInconclusive =
    materials.length > 1 && (result.uncertainty ?? 0) > MAX_CONCLUSIVE_UNCERTAINTY;
  const matchText = isInconclusive ? 'Several' : (materials[0]?.name ?? 'No match');
  const indexText = formatIndexResult(result);
  const fitsCount = !isNarrow && indexText.length + matchText.length <= MAX_SUMMARY_LENGTH;
  useAnnouncement(`Refractive index ${indexText}`);
  return (
    <>
      <Statistic
        label="Refractive index"
        value={indexText}
        color="refractionAngle"
        valueTestID="practical-index"
      />
      {fitsCount && <Statistic label="Readings" value={String(result.fit.pointCount)} />}
      <View accessible style={styles.shrinking}>
        <AppText variant="caption" color="textMuted">
          Close to
        </AppText>
        <AppText variant="heading" numberOfLines={1} style={styles.match}>
          {matchText}
        </AppText>
      </View>
    </>
  );
}

export function GraphCard({ analysis }: { analysis: Analysis }): ReactElement {
  const { isTablet, hasLargeText } = useWindowLayout();
  const phoneHeight = Math.max(
    MIN_GRAPH_HEIGHT,
    GRAPH_HEIGHT_FRACTION * useWindowDimensions().height,
  );
  return (
    <Card>
      <View style={[styles.summary, !hasLargeText && styles.row]}>
        {analysis.result === null ? (
          <AppText color="textMuted" style={styles.shrinking}>
            Type your angles. The slope of their line is the refractive index.
          </AppText>
        ) : (
          <ResultSummary result={analysis.result} />
        )}
      </View>
      <SineGraphView analysis={analysis} height={isTablet ? TABLET_GRAPH_HEIGHT : phoneHeight} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  // It does not wrap, because a second line would move the cell that is being typed in.
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  shrinking: { flexShrink: 1 },
  match: { marginTop: 3 },
});
