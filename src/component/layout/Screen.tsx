import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { HEADER_HEIGHT, MAX_BAR_FONT_SCALE, READABLE_WIDTH_STYLE, SPACING } from '../theme/tokens';

interface ScreenProps {
  title: string;
  /** Shown directly after the title. */
  titleAccessory?: ReactNode;
  /** A control that selects the content. It is under the header, or in it in a short window. */
  sectionControl?: ReactNode;
  /** Shown at the end of the header. */
  actions?: ReactNode;
  /** Given for a screen above the tabs, which has a back button and a small title. */
  onBack?(): void;
  /** Aligns the header with content that is centered in a wide window. */
  hasReadableWidth?: boolean;
  children: ReactNode;
}

/** The background, safe area and header of a screen. */
export function Screen({
  title,
  titleAccessory,
  sectionControl,
  actions,
  onBack,
  hasReadableWidth = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowLayout();
  const isTab = onBack === undefined;
  // The tab bar covers the inset on its own side: the left in a short window, otherwise the bottom.
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: isTab && isShort ? 0 : insets.left,
    paddingBottom: isTab && !isShort ? 0 : insets.bottom,
  };

  const sections = sectionControl && (
    <View style={[styles.sections, !isShort && styles.ownRow]}>{sectionControl}</View>
  );

  return (
    <View style={[styles.screen, safeArea]}>
      <View
        style={[
          styles.header,
          !isTab && styles.stackHeader,
          hasReadableWidth && READABLE_WIDTH_STYLE,
        ]}
      >
        {!isTab && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
        <AppText
          role="heading"
          variant={isTab ? 'titleLarge' : 'heading'}
          numberOfLines={isTab ? 1 : 2}
          maxFontSizeMultiplier={isTab ? 1 : MAX_BAR_FONT_SCALE}
          style={isTab ? styles.tabTitle : styles.stackTitle}
        >
          {title}
        </AppText>
        <View style={styles.titleAccessory}>
          {titleAccessory}
          {isShort && sections}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {!isShort && sections}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  stackHeader: { paddingLeft: SPACING.xs },
  tabTitle: { flexShrink: 0, marginRight: SPACING.sm },
  stackTitle: { flexShrink: 1 },
  titleAccessory: { flex: 1, flexDirection: 'row' },
  sections: { ...READABLE_WIDTH_STYLE, paddingHorizontal: SPACING.md },
  ownRow: { paddingBottom: SPACING.sm },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
