import { useEffect } from 'react';
import { useToast } from '../../component/overlays/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectFailedCollectionName,
  selectStorageProblems,
  writeFailureShown,
} from '../../store/persistence/storageStatusSlice';
import { describeWriteFailure } from '../../utils/records/storageProblems';

/** Shows a toast whenever a change is not stored. */
export function WriteFailureToast(): null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const message = useAppSelector(state => {
    const name = selectFailedCollectionName(state);
    return name && describeWriteFailure('save', selectStorageProblems(state)[name]);
  });
  useEffect(() => {
    if (message !== null) {
      showToast(message, 'top');
      dispatch(writeFailureShown());
    }
  }, [dispatch, showToast, message]);
  return null;
}
