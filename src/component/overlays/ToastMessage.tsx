import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Toast from 'react-native-easy-toast';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announceMessage } from '../hooks/useAnnouncement';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { TEXT_VARIANTS } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import {
  HEADER_HEIGHT,
  KEYBOARD_CLEARANCE,
  RADII,
  SPACING,
  TRANSITION_DURATION_MS,
} from '../theme/tokens';

const TOAST_DURATION_MS = 2500;
/** The height of the tab bar and a margin. */
const TAB_BAR_CLEARANCE = 72;

/** `top` is under the header, for a message that an open sheet would cover at the bottom. */
export type ToastPosition = 'top' | 'bottom';

export interface ToastMessageProps {
  message: string;
  position: ToastPosition;
}

/** Returns the distance from the window's bottom edge that clears the keyboard or the tab bar. */
function useBottomOffset(): number {
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowLayout();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  if (keyboardHeight > 0) {
    return keyboardHeight + KEYBOARD_CLEARANCE;
  }
  return insets.bottom + (isShort ? SPACING.md : TAB_BAR_CLEARANCE);
}

/** Shows and announces `message` once. */
export function ToastMessage({ message, position }: ToastMessageProps): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT + SPACING.sm;
  const bottom = useBottomOffset();
  const toastRef = useRef<Toast>(null);
  useEffect(() => {
    toastRef.current?.show(message, TOAST_DURATION_MS);
    announceMessage(message);
  }, [message]);
  // The library's type declarations omit these two documented props.
  const undeclaredProps = {
    style: [styles.toast, position === 'bottom' && styles.aboveAnchor],
    useNativeAnimation: true,
  };

  // The library's own `bottom` position uses the window's height at launch, which a rotation changes.
  return (
    <View testID="toast-anchor" style={[styles.anchor, position === 'top' ? { top } : { bottom }]}>
      <Toast
        ref={toastRef}
        position="top"
        positionValue={0}
        fadeInDuration={TRANSITION_DURATION_MS}
        fadeOutDuration={TRANSITION_DURATION_MS}
        textStyle={styles.text}
        {...undeclaredProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  anchor: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
  aboveAnchor: { position: 'absolute', bottom: 0 },
  toast: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.canvas,
    // The border separates the light theme's dark toast from a canvas.
    borderWidth: 1,
    borderColor: colors.textMuted,
    backgroundColor: colors.text,
  },
  text: { ...TEXT_VARIANTS.bodyStrong, color: colors.background, textAlign: 'center' },
}));
