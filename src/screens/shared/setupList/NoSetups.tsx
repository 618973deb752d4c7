import type { ReactElement } from 'react';
import { ScrollPage } from '../../../component/layout/ScrollPage';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectIsCollectionUnloaded,
  storageNoticeToggled,
} from '../../../store/persistence/storageStatusSlice';
import { EmptyList } from '../EmptyList';
import { useOpenTab } from '../useOpenTab';

/** `onLeave` is called before the action opens another screen or sheet. */
export function NoSetups({ onLeave }: { onLeave?(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const areSetupsUnloaded = useAppSelector(state => selectIsCollectionUnloaded(state, 'setups'));

  function openStorageNotice(): void {
    onLeave?.();
    dispatch(storageNoticeToggled(true));
  }

  function openLab(): void {
    onLeave?.();
    openTab('Lab');
  }

  return (
    <ScrollPage>
      {areSetupsUnloaded ? (
        <EmptyList
          illustrationId="totalReflection"
          message="Not loaded. Your set-ups have not been deleted."
          actionLabel="See why and try again"
          onAction={openStorageNotice}
        />
      ) : (
        <EmptyList
          illustrationId="minimumDeviation"
          message="No saved set-ups yet. Use Save in the Lab or Prism."
          actionLabel="Open the Lab"
          onAction={openLab}
        />
      )}
    </ScrollPage>
  );
}
