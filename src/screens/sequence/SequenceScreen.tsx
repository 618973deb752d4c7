import { useState, type ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { useLastDefined } from '../../component/hooks/useLastDefined';
import { Columns } from '../../component/layout/Columns';
import { PageFooter } from '../../component/layout/PageFooter';
import { Screen } from '../../component/layout/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectSequence } from '../../store/records/sequencesSlice';
import { MAX_STEP_COUNT } from '../../utils/records/recordLimits';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { AddStepsSheet } from './AddStepsSheet';
import { SequenceActions } from './SequenceActions';
import { StepList } from './StepList';

export function SequenceScreen({
  navigation,
  route,
}: RootScreenProps<'Sequence'>): ReactElement | null {
  const { sequenceId } = route.params;
  // A deleted sequence stays visible while the screen closes.
  const sequence = useLastDefined(useAppSelector(state => selectSequence(state, sequenceId)));
  const [isAdding, setIsAdding] = useState(false);
  if (sequence === undefined) {
    return null;
  }

  function presentStep(stepIndex: number): void {
    navigation.navigate('SequencePresentation', { sequenceId, stepIndex });
  }

  return (
    <Screen
      key={sequence.id}
      title={sequence.name}
      hasReadableWidth
      actions={<SequenceActions sequence={sequence} />}
      onBack={navigation.goBack}
    >
      <StepList sequence={sequence} onAdd={() => setIsAdding(true)} onPresent={presentStep} />
      {sequence.steps.length > 0 && (
        <PageFooter>
          <Columns>
            <Button
              label="Add set-ups"
              variant="secondary"
              disabled={sequence.steps.length >= MAX_STEP_COUNT}
              onPress={() => setIsAdding(true)}
            />
            <Button label="Present" trailingIcon="play" onPress={() => presentStep(0)} />
          </Columns>
        </PageFooter>
      )}
      <AddStepsSheet isVisible={isAdding} sequence={sequence} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
