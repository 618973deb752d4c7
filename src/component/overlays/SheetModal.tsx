import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Modal from 'react-native-modal';
import { guardPress } from '../controls/doubleTapGuard';
import { DoubleTapOverlay } from '../controls/DoubleTapOverlay';
import { TRANSITION_DURATION_MS } from '../theme/tokens';

/**
 * The library only times the transitions. Its own backdrop flashes on closing, and its slide
 * distance is the window's height at launch.
 */
const NO_ANIMATION = { from: { opacity: 1 }, to: { opacity: 1 } };

/** True inside a sheet until it has finished opening. */
export const SheetOpeningContext = createContext(false);

/** Returns a value that animates from 0 to 1 as the sheet opens, and back as it closes. */
function useProgress(isVisible: boolean): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    }).start();
  }, [progress, isVisible]);
  return progress;
}

interface SheetModalProps {
  isVisible: boolean;
  /** Fades the children instead of sliding them. */
  reducesMotion: boolean;
  onClose(): void;
  /** Called when another modal can present. */
  onDismiss(): void;
  children: ReactNode;
}

/** The native window of a `Sheet`: its backdrop, and the slide of its children. */
export function SheetModal({
  isVisible,
  reducesMotion,
  onClose,
  onDismiss,
  children,
}: SheetModalProps): ReactElement {
  const { height } = useWindowDimensions();
  const [isOpening, setIsOpening] = useState(true);
  const progress = useProgress(isVisible);
  const fadeStyle = { opacity: progress };
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  return (
    <Modal
      isVisible={isVisible}
      hasBackdrop={false}
      statusBarTranslucent
      useNativeDriver
      animationIn={NO_ANIMATION}
      animationOut={NO_ANIMATION}
      animationInTiming={TRANSITION_DURATION_MS}
      animationOutTiming={TRANSITION_DURATION_MS}
      onBackButtonPress={onClose}
      onModalShow={() => setIsOpening(false)}
      // On iOS, `onModalHide` precedes the native dismissal, until which no other modal can present.
      onModalHide={Platform.OS === 'ios' ? undefined : onDismiss}
      onDismiss={onDismiss}
      style={styles.modal}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="sheet-backdrop"
        onPress={guardPress(onClose)}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.backdrop, fadeStyle]} />
      </Pressable>
      <Animated.View
        testID="sheet-slide"
        style={[styles.content, reducesMotion ? fadeStyle : { transform: [{ translateY }] }]}
      >
        <SheetOpeningContext value={isOpening}>{children}</SheetOpeningContext>
      </Animated.View>
      <DoubleTapOverlay />
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  content: { flex: 1, pointerEvents: 'box-none' },
});
