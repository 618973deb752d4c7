import type { ReactElement } from 'react';
import { IconButton } from '../../component/controls/IconButton';
import type { Sequence } from '../../types/records';
import { formatCount } from '../../utils/text/text';
import { RecordRow } from '../shared/setupList/RecordRow';
import { ShareSequenceButton } from '../shared/sharing/ShareSequenceButton';
import { NotSavedMark, useNotSavedSuffix } from '../shared/storage/NotSavedMark';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useRecordDate } from '../shared/useRecordDate';
import { useRestoreSetup } from '../shared/useRestoreSetup';

export function SequenceRow({ sequence }: { sequence: Sequence }): ReactElement {
  const { id, name, steps, createdAt } = sequence;
  const navigation = useAppNavigation();
  const restoreSetup = useRestoreSetup();
  const notSavedSuffix = useNotSavedSuffix('sequences', id);
  const date = useRecordDate(createdAt);
  const [firstStep] = steps;
  const countText = formatCount(steps.length, 'step');

  return (
    <RecordRow
      simulation={firstStep === undefined ? null : restoreSetup(firstStep.setup)}
      title={name}
      details={[countText, date]}
      aria-label={`${name}, ${countText}, ${date}${notSavedSuffix}`}
      buttons={
        <>
          <ShareSequenceButton sequence={sequence} label={`Share ${name}`} />
          <IconButton
            icon="play"
            label={`Present ${name}`}
            isFilled
            disabled={steps.length === 0}
            onPress={() =>
              navigation.navigate('SequencePresentation', { sequenceId: id, stepIndex: 0 })
            }
          />
        </>
      }
      onPress={() => navigation.navigate('Sequence', { sequenceId: id })}
    >
      <NotSavedMark collectionName="sequences" recordId={id} />
    </RecordRow>
  );
}
