import type { ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectAnswerMode } from '../../../store/inputs/simulationsSlice';
import type { Sequence } from '../../../types/records';
import { hideSequenceAnswers } from '../../../utils/records/sequences';
import { ShareButton } from './ShareButton';

interface ShareSequenceButtonProps {
  sequence: Sequence;
  label?: string;
}

/** Renders nothing for a sequence without steps. Answers that are hidden now stay hidden. */
export function ShareSequenceButton({ sequence, label }: ShareSequenceButtonProps): ReactNode {
  const answerMode = useAppSelector(selectAnswerMode);
  const records = { sequences: [hideSequenceAnswers(sequence, answerMode)] };
  return (
    sequence.steps.length > 0 && (
      <ShareButton label={label} name={sequence.name} records={records} />
    )
  );
}
