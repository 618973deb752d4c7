import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import Toast from 'react-native-easy-toast';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announceMessage } from '../hooks/useAnnouncement';
import { TEXT_VARIANTS } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING, TRANSITION_DURATION_MS } from '../theme/tokens';

const TOAST_DURATION_MS = 2500;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows `message` once, at the top, where neither the keyboard nor the tab bar covers it. */
function ToastMessage({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toastRef = useRef<Toast>(null);
  useEffect(() => {
    toastRef.current?.show(message, TOAST_DURATION_MS);
    announceMessage(message);
  }, [message]);
  // The library's type declarations omit these two documented props.
  const undeclaredProps = { style: styles.toast, useNativeAnimation: true };

  return (
    <View style={styles.overlay}>
      <Toast
        ref={toastRef}
        position="top"
        positionValue={insets.top + SPACING.sm}
        fadeInDuration={TRANSITION_DURATION_MS}
        fadeOutDuration={TRANSITION_DURATION_MS}
        textStyle={styles.text}
        {...undeclaredProps}
      />
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState({ message: '', sequenceNumber: 0 });
  const showToast = useCallback<ShowToast>(
    message => setToast(({ sequenceNumber }) => ({ message, sequenceNumber: sequenceNumber + 1 })),
    [],
  );
  return (
    <ToastContext value={showToast}>
      {children}
      {/* A new key cancels the timers of the previous toast, which would hide this one early. */}
      {toast.sequenceNumber > 0 && (
        <ToastMessage key={toast.sequenceNumber} message={toast.message} />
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

const useStyles = createThemedStyles(colors => ({
  overlay: { position: 'absolute', inset: 0, marginHorizontal: SPACING.lg, pointerEvents: 'none' },
  toast: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.canvas,
    backgroundColor: colors.text,
  },
  text: { ...TEXT_VARIANTS.bodyStrong, color: colors.background, textAlign: 'center' },
}));
