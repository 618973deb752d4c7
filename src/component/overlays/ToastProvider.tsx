import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { ToastMessage, type ToastMessageProps, type ToastPosition } from './ToastMessage';

/** Returns a function that hides the toast early, unless another has replaced it. */
type ShowToast = (message: string, position?: ToastPosition) => () => void;

interface ShownToast extends ToastMessageProps {
  sequenceNumber: number;
}

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ShownToast | null>(null);
  const toastCount = useRef(0);
  const showToast = useCallback<ShowToast>((message, position = 'bottom') => {
    toastCount.current += 1;
    const shownToast = { message, position, sequenceNumber: toastCount.current };
    setToast(shownToast);
    return () => setToast(current => (current === shownToast ? null : current));
  }, []);
  return (
    <ToastContext value={showToast}>
      {children}
      {/* A new key cancels the timers of the previous toast, which would hide this one early. */}
      {toast !== null && <ToastMessage key={toast.sequenceNumber} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
