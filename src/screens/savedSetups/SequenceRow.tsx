import type { ReactElement, ReactNode } from 'react';
import type { Sequence } from '../../types/records';
import { MAX_STEP_COUNT } from '../../utils/records/recordLimits';
import { formatCount } from '../../utils/text/text';
import { RecordRow } from '../shared/setupList/RecordRow';
import { NotSavedMark, useNotSavedSuffix } from '../shared/storage/NotSavedMark';
import { useRecordDate } from '../shared/useRecordDate';
import { useRestoreSetup } from '../shared/useRestoreSetup';

interface SequenceRowProps {
  sequence: Sequence;
  buttons?: ReactNode;
  disabled?: boolean;
  onPress(): void;
}

export function SequenceRow({ sequence, ...rowProps }: SequenceRowProps): ReactElement {
  const { id, name, steps, createdAt } = sequence;
  const restoreSetup = useRestoreSetup();
  const notSavedSuffix = useNotSavedSuffix('sequences', id);
  const date = useRecordDate(createdAt);
  const [firstStep] = steps;
  const countText =
    formatCount(steps.length, 'step') + (steps.length === MAX_STEP_COUNT ? ' (full)' : '');

  return (
    <RecordRow
      simulation={firstStep === undefined ? null : restoreSetup(firstStep.setup)}
      title={name}
      details={[countText, date]}
      aria-label={`${name}, ${countText}, ${date}${notSavedSuffix}`}
      {...rowProps}
    >
      <NotSavedMark collectionName="sequences" recordId={id} />
    </RecordRow>
  );
}
