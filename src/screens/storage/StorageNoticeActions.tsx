import { useState, type ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { Columns } from '../../component/layout/Columns';
import { ErrorText } from '../../component/text/ErrorText';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadStoredData } from '../../store/persistence/persistenceThunks';
import { selectHasUnloadedData } from '../../store/persistence/storageStatusSlice';

export function StorageNoticeActions({ onClose }: { onClose(): void }): ReactElement {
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
