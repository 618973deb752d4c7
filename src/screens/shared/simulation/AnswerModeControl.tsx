import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../component/controls/SegmentedControl';
import type { AnswerMode } from '../../../types/scene';
import { ANSWER_MODE_CHOICE } from '../../../utils/simulations/definition/answers';

interface AnswerModeControlProps {
  value: AnswerMode;
  onChange(answerMode: AnswerMode): void;
}

export function AnswerModeControl(props: AnswerModeControlProps): ReactElement {
  const { label, options } = ANSWER_MODE_CHOICE;
  return <SegmentedControl<AnswerMode> label={label} options={options} {...props} />;
}
