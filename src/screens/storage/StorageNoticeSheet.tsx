import type { ReactElement } from 'react';
import { Sheet } from '../../component/overlays/Sheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectIsStorageNoticeOpen,
  storageNoticeToggled,
} from '../../store/persistence/storageStatusSlice';
import { StorageNoticeActions } from './StorageNoticeActions';
import { StorageProblemList } from './StorageProblemList';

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
      footer={<StorageNoticeActions onClose={closeNotice} />}
      onClose={closeNotice}
    >
      <StorageProblemList />
    </Sheet>
  );
}
