import { useState, type ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { Columns } from '../../component/layout/Columns';
import { Sheet } from '../../component/overlays/Sheet';
import { ErrorText } from '../../component/text/ErrorText';
import { Notice } from '../../component/text/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadStoredData } from '../../store/persistence/persistenceThunks';
import {
  selectHasUnloadedData,
  selectIsStorageNoticeOpen,
  selectStorageProblems,
  storageNoticeToggled,
} from '../../store/persistence/storageStatusSlice';
import { describeStorageProblems } from '../../utils/records/storageProblems';

const SUCCESS_MESSAGE = 'All your saved data is available again.';

function StorageProblemList(): ReactElement {
  const reports = describeStorageProblems(useAppSelector(selectStorageProblems));
  const isResolved = reports.length === 0;
  useAnnouncement(isResolved ? SUCCESS_MESSAGE : reports.map(report => report.message).join(' '));
  return (
    <>
      {isResolved && <Notice tone="success" title="Loaded" message={SUCCESS_MESSAGE} />}
      {reports.map(report => (
        <Notice key={report.title} tone="warning" {...report} />
      ))}
    </>
  );
}

function StorageNoticeActions({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const hasUnloadedData = useAppSelector(selectHasUnloadedData);
  const [retryCount, setRetryCount] = useState(0);

  async function retryLoad(): Promise<void> {
    await dispatch(loadStoredData());
    setRetryCount(count => count + 1);
  }

  if (!hasUnloadedData) {
    return <Button label="Continue" onPress={onClose} />;
  }
  return (
    <>
      {/* A new key announces each failed retry. */}
      {retryCount > 0 && (
        <ErrorText
          key={retryCount}
          message="That did not work. You can try again later in Settings."
        />
      )}
      <Columns>
        <Button label="Not now" variant="secondary" onPress={onClose} />
        <Button label="Try again" onPress={retryLoad} />
      </Columns>
    </>
  );
}

/** Tells the user which stored records did not load intact. */
export function StorageNoticeSheet(): ReactElement {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(selectIsStorageNoticeOpen);

  function closeNotice(): void {
    dispatch(storageNoticeToggled(false));
  }

  return (
    <Sheet
      isVisible={isOpen}
      title="Your saved data"
      hasCloseButton={false}
      footer={<StorageNoticeActions onClose={closeNotice} />}
      onClose={closeNotice}
    >
      <StorageProblemList />
    </Sheet>
  );
}
