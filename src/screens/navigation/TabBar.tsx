import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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

/** A bar at the bottom, or a rail on the left in a short window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left };
  const activeName = state.routes[state.index]?.name;

  return (
    <View role="tablist" style={[styles.tabs, isShort ? styles.rail : styles.bar, safeArea]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = name === activeName;
        const color = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            testID={`tab-${name.toLowerCase()}`}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isShort ? styles.railTab : styles.barTab]}
          >
            <View
              // Android loses the border radius of a flattened view that later gains a background.
              collapsable={false}
              style={[styles.icon, isSelected && styles.selectedIcon]}
            >
              <Icon name={icon} color={color} />
            </View>
            <AppText variant="caption" color={color} allowFontScaling={false} style={styles.label}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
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
