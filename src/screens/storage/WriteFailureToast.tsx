import { useEffect } from 'react';
import { useToast } from '../../component/overlays/ToastProvider';
import { useAppSelector } from '../../store/hooks';
import { selectWriteFailureCount } from '../../store/persistence/storageStatusSlice';
import { WRITE_FAILURE_MESSAGE } from '../shared/useStoreChange';

/** Shows a toast whenever a change is not stored. */
export function WriteFailureToast(): null {
  const showToast = useToast();
  const writeFailureCount = useAppSelector(selectWriteFailureCount);
  useEffect(() => {
    if (writeFailureCount > 0) {
      showToast(WRITE_FAILURE_MESSAGE);
    }
  }, [showToast, writeFailureCount]);
  return null;
}
