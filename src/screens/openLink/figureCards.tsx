import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Figure } from '../../component/canvas/Figure';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import type { CustomMaterial } from '../../types/material';
import type { Setup } from '../../types/records';
import type { Simulation } from '../../types/simulation';
import { createMaterialMedium } from '../../utils/materials/media';
import { formatSpokenSummary } from '../../utils/records/setupSummary';
import { boundarySimulation } from '../../utils/simulations/boundary/boundarySimulation';
import { formatIndex } from '../../utils/text/formatting';
import { useSetupSummary } from '../shared/useSetupSummary';

interface FigureCardProps {
  name: string;
  summary: string;
  simulation: Simulation;
}

/** The main record of a link, with a full-size drawing. */
function FigureCard({ name, summary, simulation }: FigureCardProps): ReactElement {
  const { height } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  return (
    <Card padding="none" style={isShort && styles.row}>
      <View style={[styles.text, isShort && styles.column]}>
        <AppText variant="title" role="heading">
          {name}
        </AppText>
        <AppText color="textMuted" aria-label={formatSpokenSummary(summary)}>
          {summary}
        </AppText>
      </View>
      <View style={isShort && styles.column}>
        <Figure diagram={simulation} height={Math.round(0.56 * height)} isRounded={false} />
      </View>
    </Card>
  );
}

export function SetupCard({
  setup,
  sharedMaterials,
}: {
  setup: Setup;
  sharedMaterials: CustomMaterial[];
}): ReactElement {
  return <FigureCard name={setup.name} {...useSetupSummary(setup, sharedMaterials)} />;
}

export function MaterialCard({ material }: { material: CustomMaterial }): ReactElement {
  const media = { bottom: createMaterialMedium(material) };
  return (
    <FigureCard
      name={material.name}
      summary={`Custom material · Index ${formatIndex(material.nD)}`}
      simulation={boundarySimulation.createSimulation({ media })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  text: { padding: SPACING.md },
});
