import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { READABLE_WIDTH_STYLE, SPACING } from '../theme/tokens';

export const TOOLBAR_HEIGHT = 46;

export interface ToolbarItem {
  icon: IconName;
  label: string;
  /** The accessible name, where `label` needs its context. */
  spokenLabel?: string;
  /** Spoken after the name. */
  hint?: string;
  /** Makes the item a switch. */
  isChecked?: boolean;
  /** For an item that opens a row of options. */
  isExpanded?: boolean;
  /** By default, a checked item is highlighted. */
  isHighlighted?: boolean;
  testID?: string;
  onPress(): void;
}

function ToolbarButton({
  icon,
  label,
  spokenLabel = label,
  hint,
  isChecked,
  isExpanded,
  isHighlighted = isChecked,
  testID,
  onPress,
}: ToolbarItem): ReactElement {
  const color = isHighlighted ? 'accentText' : 'textMuted';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={spokenLabel}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      accessibilityHint={hint}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      testID={testID}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={color} size={20} />
      <AppText
        variant={isHighlighted ? 'footnoteStrong' : 'caption'}
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of labeled tools beside a canvas. Like the tab bar, it has a fixed text size. */
export function Toolbar({ items }: { items: readonly ToolbarItem[] }): ReactElement {
  return (
    <View role="toolbar" aria-label="Tools" style={styles.toolbar}>
      {items.map(item => (
        <ToolbarButton key={item.label} {...item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    ...READABLE_WIDTH_STYLE,
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
  },
  button: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 2 },
  label: { fontSize: 11, lineHeight: 16 },
});
