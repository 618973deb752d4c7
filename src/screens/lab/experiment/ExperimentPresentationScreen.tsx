import type { ReactElement } from 'react';
import { useThrottledDraftValues } from '../../../component/hooks/useDraft';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { PresentationLayout } from '../../../component/layout/PresentationLayout';
import { PresentationSlider } from '../../../component/layout/PresentationSlider';
import { PresentationValues } from '../../../component/layout/PresentationValues';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveExperimentId } from '../../../store/inputs/experimentsSlice';
import { selectPrecision } from '../../../store/records/settingsSlice';
import type { TracedExperimentId } from '../../../types/simulation';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { ExperimentCanvas } from './ExperimentCanvas';
import { useExperimentDraft, type ExperimentDraftProps } from './useExperimentDraft';
import { useExperimentSlider } from './useExperimentSlider';

function FirstSlider({ draft }: ExperimentDraftProps): ReactElement {
  return <PresentationSlider {...useExperimentSlider(draft, draft.experiment.sliders[0])} />;
}

function Results({ draft }: ExperimentDraftProps): ReactElement {
  const result = draft.experiment.traceInputs(useThrottledDraftValues(draft));
  return <PresentationValues readouts={result.formatReadouts(useAppSelector(selectPrecision))} />;
}

function ExperimentPresentation({
  experimentId,
}: {
  experimentId: TracedExperimentId;
}): ReactElement {
  const navigation = useAppNavigation();
  const { isShort } = useWindowLayout();
  const draft = useExperimentDraft(experimentId);
  return (
    <PresentationLayout
      canvas={<ExperimentCanvas draft={draft} variant="presentation" />}
      values={!isShort && <Results draft={draft} />}
      slider={<FirstSlider draft={draft} />}
      onOpenSetups={() => navigation.navigate('SavedSetups')}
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
