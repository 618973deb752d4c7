import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../component/controls/IconButton';
import type { Sequence } from '../../types/records';
import { useAppNavigation } from '../shared/useAppNavigation';
import { NewSequenceSheet } from './NewSequenceSheet';
import { SequenceList } from './SequenceList';
import { SequenceRow } from './SequenceRow';

export function SequencesSection(): ReactElement {
  const navigation = useAppNavigation();
  const [isCreating, setIsCreating] = useState(false);

  function renderRow({ item: sequence }: ListRenderItemInfo<Sequence>): ReactElement {
    const sequenceId = sequence.id;
    return (
      <SequenceRow
        sequence={sequence}
        buttons={
          <IconButton
            icon="play"
            label={`Present ${sequence.name}`}
            isFilled
            disabled={sequence.steps.length === 0}
            onPress={() =>
              navigation.navigate('SequencePresentation', { sequenceId, stepIndex: 0 })
            }
          />
        }
        onPress={() => navigation.navigate('Sequence', { sequenceId })}
      />
    );
  }

  return (
    <>
      <SequenceList renderRow={renderRow} onCreate={() => setIsCreating(true)} />
      <NewSequenceSheet isVisible={isCreating} onClose={() => setIsCreating(false)} />
    </>
  );
}
