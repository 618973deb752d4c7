import { useEffect } from 'react';
import { useToast } from '../../component/overlays/ToastProvider';
import { useAppSelector } from '../../store/hooks';
import { selectWriteFailureCount } from '../../store/persistence/storageStatusSlice';

/** Shows a toast whenever a change is not stored. */
export function WriteFailureToast(): null {
  const showToast = useToast();
  const writeFailureCount = useAppSelector(selectWriteFailureCount);
  useEffect(() => {
    if (writeFailureCount > 0) {
      showToast('Could not save. Try again', 'top');
    }
  }, [showToast, writeFailureCount]);
  return null;
}
