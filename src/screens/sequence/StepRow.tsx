import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../component/controls/IconButton';
import { AppText } from '../../component/text/AppText';
import type { SequenceStep } from '../../types/records';
import { formatSpokenSummary } from '../../utils/records/setupSummary';
import { isolateText } from '../../utils/text/text';
import { RecordRow } from '../shared/setupList/RecordRow';
import { useSetupSummary } from '../shared/useSetupSummary';

interface StepRowProps {
  step: SequenceStep;
  index: number;
  isLast: boolean;
  onOpenMenu(step: SequenceStep): void;
  onMove(step: SequenceStep, toIndex: number): void;
}

export const StepRow = memo(function StepRow({
  step,
  index,
  isLast,
  onOpenMenu,
  onMove,
}: StepRowProps): ReactElement {
  const { simulation, summary } = useSetupSummary(step.setup);
  const stepNumber = index + 1;
  const hasCaption = step.caption !== '';
  const details =
    simulation.inputs.values.answerMode === 'all' ? summary : `${summary} · Answers\u00A0hidden`;

  const moveButtons = (
    <View>
      <IconButton
        icon="chevron-up"
        label={`Move step ${stepNumber} up`}
        color="textMuted"
        disabled={index === 0}
        onPress={() => onMove(step, index - 1)}
      />
      <IconButton
        icon="chevron-down"
        label={`Move step ${stepNumber} down`}
        color="textMuted"
        disabled={isLast}
        onPress={() => onMove(step, index + 1)}
      />
    </View>
  );
  return (
    <RecordRow
      simulation={simulation}
      title={`${stepNumber}. ${isolateText(step.name)}`}
      details={[details]}
      aria-label={`Step ${stepNumber}, ${step.name}, ${formatSpokenSummary(details)}, ${hasCaption ? step.caption : 'no caption'}`}
      accessibilityHint="Opens the options for this step"
      buttons={moveButtons}
      onPress={() => onOpenMenu(step)}
    >
      <AppText variant="footnote" color={hasCaption ? 'text' : 'accentText'}>
        {hasCaption ? step.caption : 'Add a caption'}
      </AppText>
    </RecordRow>
  );
});
