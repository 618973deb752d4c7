import type { ReactElement } from 'react';
import { Slider } from '../../../component/controls/Slider';
import { PresentationLayout } from '../../../component/layout/PresentationLayout';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveExperimentId } from '../../../store/inputs/experimentsSlice';
import type { TracedExperimentId } from '../../../types/simulation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ExperimentCanvas } from './ExperimentCanvas';
import { useExperimentDraft, type ExperimentDraftProps } from './useExperimentDraft';
import { useExperimentSlider } from './useExperimentSlider';

function FirstSlider({ draft }: ExperimentDraftProps): ReactElement {
  return (
    <Slider
      {...useExperimentSlider(draft, draft.experiment.sliders[0])}
      testID="presentation-slider"
    />
  );
}

function ExperimentPresentation({
  experimentId,
}: {
  experimentId: TracedExperimentId;
}): ReactElement {
  const navigation = useAppNavigation();
  const draft = useExperimentDraft(experimentId);
  return (
    <PresentationLayout
      canvas={<ExperimentCanvas draft={draft} variant="presentation" />}
      slider={<FirstSlider draft={draft} />}
      onClose={navigation.goBack}
    />
  );
}

export function ExperimentPresentationScreen(): ReactElement | null {
  const experimentId = useAppSelector(selectActiveExperimentId);
  // The Boundary has a presentation screen of its own.
  return experimentId === 'boundary' ? null : (
    <ExperimentPresentation experimentId={experimentId} />
  );
}
