import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ToastMessage, type ToastMessageProps, type ToastPosition } from './ToastMessage';

type ShowToast = (message: string, position?: ToastPosition) => void;

interface ShownToast extends ToastMessageProps {
  sequenceNumber: number;
}

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ShownToast | null>(null);
  const showToast = useCallback<ShowToast>((message, position = 'bottom') => {
    setToast(previous => ({
      message,
      position,
      sequenceNumber: (previous?.sequenceNumber ?? 0) + 1,
    }));
  }, []);
  return (
    <ToastContext value={showToast}>
      {children}
      {/* A new key cancels the timers of the previous toast, which would hide this one early. */}
      {toast !== null && (
        <ToastMessage
          key={toast.sequenceNumber}
          message={toast.message}
          position={toast.position}
        />
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}
