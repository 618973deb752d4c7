import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { useAppSelector } from '../../store/hooks';
import { selectSequence } from '../../store/records/sequencesSlice';
import type { SequenceStep } from '../../types/records';
import { Presentation } from '../shared/simulation/Presentation';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { StepBar, type StepPosition } from './StepBar';
import { StepCaption } from './StepCaption';
import { useStepDraft } from './useStepDraft';

function StepPresentation({
  step,
  ...position
}: StepPosition & { step: SequenceStep }): ReactElement {
  const { isShort } = useWindowLayout();
  const { draft, resetStep } = useStepDraft(step);
  useAnnouncement(`Step ${position.stepIndex + 1} of ${position.stepCount}. ${step.caption}`);
  const caption = step.caption !== '' && <StepCaption text={step.caption} />;
  return (
    <Presentation
      draft={draft}
      contentKey={step.id}
      header={!isShort && caption}
      footer={<StepBar {...position}>{caption}</StepBar>}
      onReset={resetStep}
    />
  );
}

export function SequencePresentationScreen({
  navigation,
  route,
}: RootScreenProps<'SequencePresentation'>): ReactElement | null {
  const { sequenceId, stepIndex } = route.params;
  const steps = useAppSelector(state => selectSequence(state, sequenceId))?.steps ?? [];
  const step = steps[stepIndex];
  const isFocused = useIsFocused();
  // A link can open the sequence's editor above this screen, where the step can be removed.
  useEffect(() => {
    if (step === undefined && isFocused) {
      navigation.goBack();
    }
  }, [step, isFocused, navigation]);

  if (step === undefined) {
    return null;
  }
  return (
    <StepPresentation
      step={step}
      stepIndex={stepIndex}
      stepCount={steps.length}
      onChangeStep={nextIndex => navigation.setParams({ stepIndex: nextIndex })}
    />
  );
}
