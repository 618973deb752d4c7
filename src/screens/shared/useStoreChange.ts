import type { UnknownAction } from '@reduxjs/toolkit';
import { useToast } from '../../component/overlays/ToastProvider';
import { useAppDispatch } from '../../store/hooks';
import { storeChange } from '../../store/persistence/persistenceThunks';

type StoreChange = (action: UnknownAction, successMessage: string) => Promise<boolean>;

/**
 * Returns a function that dispatches `action` and resolves to whether the change was stored.
 * Only then does it show `successMessage`. `WriteFailureToast` reports a failure.
 */
export function useStoreChange(): StoreChange {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return async (action, successMessage) => {
    const isStored = await dispatch(storeChange(action));
    if (isStored) {
      showToast(successMessage);
    }
    return isStored;
  };
}
