import { useEffect } from 'react';
import { useToast } from '../../component/overlays/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectFailedCollectionName,
  selectFailureMessage,
  writeFailureShown,
} from '../../store/persistence/storageStatusSlice';

/** Shows a toast whenever a change is not stored. */
export function WriteFailureToast(): null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const message = useAppSelector(state => {
    const name = selectFailedCollectionName(state);
    return name && selectFailureMessage(state, 'save', name);
  });
  useEffect(() => {
    if (message !== null) {
      showToast(message, 'top');
      dispatch(writeFailureShown());
    }
  }, [dispatch, showToast, message]);
  return null;
}
