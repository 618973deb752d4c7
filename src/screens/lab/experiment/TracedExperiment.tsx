import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CanvasButton } from '../../../component/canvas/Canvas';
import { SimulationLayout } from '../../../component/layout/SimulationLayout';
import { AppText } from '../../../component/text/AppText';
import { Icon } from '../../../component/text/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '../../../component/theme/tokens';
import type { Experiment } from '../../../types/experiment';
import type { TracedExperimentId } from '../../../types/simulation';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { ExperimentCanvas } from './ExperimentCanvas';
import { ExperimentCard } from './ExperimentCard';
import { ExperimentFields } from './ExperimentFields';
import { ExperimentGrid } from './ExperimentGrid';
import { useExperimentDraft } from './useExperimentDraft';

/** The height of the first slider, the card and the suggestion. */
const BASE_CONTROLS_HEIGHT = 292;

function computeControlsHeight({ sliders, choice }: Experiment): number {
  const extraRowCount = sliders.length - 1 + (choice === undefined ? 0 : 1);
  return BASE_CONTROLS_HEIGHT + extraRowCount * (MIN_TOUCH_SIZE + SPACING.sm);
}

export function TracedExperiment({
  experimentId,
}: {
  experimentId: TracedExperimentId;
}): ReactElement {
  const navigation = useAppNavigation();
  const draft = useExperimentDraft(experimentId);
  const presentationButton: CanvasButton = {
    icon: 'arrow-expand',
    label: 'Presentation mode',
    onPress: () => navigation.navigate('ExperimentPresentation'),
  };
  return (
    <SimulationLayout
      canvas={<ExperimentCanvas draft={draft} variant="standard" buttons={[presentationButton]} />}
      controlsHeight={computeControlsHeight(draft.experiment)}
      tabletFooter={<ExperimentGrid columnCount={2} />}
    >
      <ExperimentFields draft={draft} />
      <ExperimentCard draft={draft} />
      <View style={styles.suggestion}>
        <Icon name="lightbulb-on-outline" color="accentText" size={20} />
        <AppText variant="footnote" color="textMuted" style={styles.suggestionText}>
          {draft.experiment.suggestion}
        </AppText>
      </View>
    </SimulationLayout>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  suggestionText: { flex: 1 },
});
