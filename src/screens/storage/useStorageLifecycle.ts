import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { flushChanges, loadStoredData } from '../../store/persistence/persistenceThunks';

/** Hydrates the store, and writes unsaved changes before the system can end the process. */
export function useStorageLifecycle(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(loadStoredData());
    const subscription = AppState.addEventListener('change', () => dispatch(flushChanges()));
    return () => {
      subscription.remove();
      dispatch(flushChanges());
    };
  }, [dispatch]);
}
