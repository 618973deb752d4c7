import { memo, type ReactElement } from 'react';
import { IconButton } from '../../component/controls/IconButton';
import type { Setup } from '../../types/records';
import { formatSpokenSummary } from '../../utils/records/setupSummary';
import { RecordRow } from '../shared/setupList/RecordRow';
import { NotSavedMark, useNotSavedSuffix } from '../shared/storage/NotSavedMark';
import { useRecordDate } from '../shared/useRecordDate';
import { useSetupSummary } from '../shared/useSetupSummary';

interface SetupRowProps {
  setup: Setup;
  onLoad(setup: Setup): void;
  onOpenMenu(setup: Setup): void;
}

export const SetupRow = memo(function SetupRow({
  setup,
  onLoad,
  onOpenMenu,
}: SetupRowProps): ReactElement {
  const { simulation, summary } = useSetupSummary(setup);
  const notSavedSuffix = useNotSavedSuffix('setups', setup.id);
  const date = useRecordDate(setup.createdAt);

  return (
    <RecordRow
      simulation={simulation}
      title={setup.name}
      details={[summary, date]}
      aria-label={`${setup.name}, ${formatSpokenSummary(summary)}, ${date}${notSavedSuffix}`}
      accessibilityHint="Loads this set-up"
      testID={`setup-row-${setup.id}`}
      buttons={
        <IconButton
          icon="dots-vertical"
          label={`Options for ${setup.name}`}
          color="textMuted"
          testID="setup-menu"
          onPress={() => onOpenMenu(setup)}
        />
      }
      onPress={() => onLoad(setup)}
    >
      <NotSavedMark collectionName="setups" recordId={setup.id} />
    </RecordRow>
  );
});
