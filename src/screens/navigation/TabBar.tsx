import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Touchable } from '../../component/controls/Touchable';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { Icon, type IconName } from '../../component/text/Icon';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../component/theme/tokens';
import type { TabName } from '../../types/navigation';

const TABS: readonly { name: TabName; icon: IconName }[] = [
  { name: 'Lab', icon: 'angle-acute' },
  { name: 'Prism', icon: 'triangle-outline' },
  { name: 'Calculator', icon: 'calculator-variant-outline' },
  { name: 'Materials', icon: 'diamond-stone' },
  { name: 'Learn', icon: 'book-open-page-variant-outline' },
];

// iOS has no trait for a tab. VoiceOver announces one for each child of a tab bar.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

interface TabButtonProps {
  name: TabName;
  icon: IconName;
  isSelected: boolean;
  onSelect(name: TabName): void;
}

const TabButton = memo(function TabButton({
  name,
  icon,
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const color = isSelected ? 'accentText' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      testID={`tab-${name.toLowerCase()}`}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={() => onSelect(name)}
      style={[styles.tab, isShort ? styles.railTab : styles.barTab]}
    >
      {/* Android loses the radius of a view that was flattened while it had no background. */}
      <View collapsable={false} style={[styles.icon, isSelected && styles.selectedIcon]}>
        <Icon name={icon} color={color} />
      </View>
      <AppText variant="caption" color={color} allowFontScaling={false} style={styles.label}>
        {name}
      </AppText>
    </Touchable>
  );
});

/** A bar at the bottom, or a rail on the left in a short window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const selectTab = useLatestCallback((name: TabName) => navigation.navigate(name));
  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left };
  const activeName = state.routes[state.index]?.name;

  return (
    <View
      accessibilityRole={TAB_BAR_ROLE}
      style={[styles.tabs, isShort ? styles.rail : styles.bar, safeArea]}
    >
      {TABS.map(tab => (
        <TabButton
          key={tab.name}
          {...tab}
          isSelected={tab.name === activeName}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: { justifyContent: 'center', borderColor: colors.border, backgroundColor: colors.surface },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  tab: { alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xs },
  barTab: { flex: 1, maxWidth: 120, paddingTop: 6 },
  railTab: { width: 76, height: 66, flexShrink: 1 },
  icon: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
  selectedIcon: { backgroundColor: colors.accentSurface },
  label: { fontSize: 11 },
}));
