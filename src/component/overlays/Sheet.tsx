import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { NavigationContext } from '@react-navigation/native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { InlineKeyRowHost } from '../keyboard/KeyRowHost';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, RADII, READABLE_WIDTH_STYLE, SPACING } from '../theme/tokens';
import { SheetModal } from './SheetModal';
import { useSheetQueue } from './SheetQueue';

/** The props with which a parent opens and closes a sheet. */
export interface VisibilityProps {
  isVisible: boolean;
  /**
   * Called for the close button, the backdrop, Android's back button and VoiceOver's escape, and
   * when the sheet's screen loses the focus.
   */
  onClose(): void;
}

interface SheetProps extends VisibilityProps {
  /** A sheet without a title has no header, no close button and no padding. */
  title?: string;
  /** Fills the window's height. The children then scroll themselves, as a list does. */
  isFullHeight?: boolean;
  /** False where `footer` has a button that closes the sheet. */
  hasCloseButton?: boolean;
  /** Stays visible under the scrolling children. */
  footer?: ReactNode;
  /** Called when the sheet has finished closing. */
  onDismiss?(): void;
  /** Mounted while the sheet is open, so their state resets each time that it opens. */
  children: ReactNode;
}

/** The app's only modal. It waits until any other sheet has closed. */
export function Sheet({
  isVisible,
  title,
  isFullHeight = false,
  hasCloseButton = true,
  footer,
  onClose,
  onDismiss,
  children,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The setting is read asynchronously, so it is requested before the modal mounts.
  const reducesMotion = useReduceMotion();
  const { isFirst, leaveQueue } = useSheetQueue(isVisible);
  // A link can open a screen above the sheet's. Android then hides the modal without an event,
  // which would block the queue.
  const navigation = useContext(NavigationContext);
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isVisible, navigation, onClose],
  );
  if (!isFirst) {
    return null;
  }

  function handleDismiss(): void {
    leaveQueue();
    onDismiss?.();
  }

  const safeArea = {
    paddingTop: insets.top + SPACING.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <SheetModal
      isVisible={isVisible}
      reducesMotion={reducesMotion}
      onClose={onClose}
      onDismiss={handleDismiss}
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
          <InlineKeyRowHost>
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
                {hasCloseButton && (
                  <IconButton icon="close" label="Close" isFilled onPress={onClose} />
                )}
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
            {footer !== undefined && <View style={[styles.section, styles.footer]}>{footer}</View>}
          </InlineKeyRowHost>
        </View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const useStyles = createThemedStyles(colors => ({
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
  title: { flex: 1, paddingVertical: SPACING.xs },
  footer: { paddingTop: SPACING.sm },
  section: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
