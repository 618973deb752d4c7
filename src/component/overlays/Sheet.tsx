import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import {
  MAX_BAR_FONT_SCALE,
  RADII,
  READABLE_WIDTH_STYLE,
  SPACING,
  TRANSITION_DURATION_MS,
} from '../theme/tokens';
import { useSheetQueue } from './SheetQueue';

interface SheetProps {
  isVisible: boolean;
  /** A sheet without a title has no header, no close button and no padding. */
  title?: string;
  /** Fills the window's height. The children then scroll themselves, as a list does. */
  isFullHeight?: boolean;
  /** Stays visible under the scrolling children. */
  footer?: ReactNode;
  /** Called for the close button, the backdrop, Android's back button and VoiceOver's escape. */
  onClose(): void;
  /** Mounted while the sheet is open, so their state resets each time that it opens. */
  children: ReactNode;
}

/** The app's only modal. It waits until any other sheet has closed. */
export function Sheet({
  isVisible,
  title,
  isFullHeight = false,
  footer,
  onClose,
  children,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const reducesMotion = useReduceMotion();
  const { isFirst, leaveQueue } = useSheetQueue(isVisible);
  if (!isFirst) {
    return null;
  }

  const safeArea = {
    paddingTop: insets.top + SPACING.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      isVisible={isVisible}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      backdropOpacity={0.6}
      animationIn={reducesMotion ? 'fadeIn' : 'slideInUp'}
      animationOut={reducesMotion ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={TRANSITION_DURATION_MS}
      animationOutTiming={TRANSITION_DURATION_MS}
      backdropTransitionInTiming={TRANSITION_DURATION_MS}
      backdropTransitionOutTiming={TRANSITION_DURATION_MS}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      // On iOS, `onModalHide` precedes the native dismissal, until which no other modal can present.
      onModalHide={Platform.OS === 'ios' ? undefined : leaveQueue}
      onDismiss={leaveQueue}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        testID="sheet-area"
        style={[styles.container, safeArea]}
      >
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { paddingBottom: insets.bottom },
          ]}
        >
          {title !== undefined && (
            <View style={styles.header}>
              <AppText
                variant="title"
                role="heading"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton icon="close" label="Close" isFilled onPress={onClose} />
            </View>
          )}
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={title !== undefined && styles.section}
            >
              {children}
            </ScrollView>
          )}
          {footer !== undefined && <View style={styles.section}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...READABLE_WIDTH_STYLE,
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  section: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
