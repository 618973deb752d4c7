import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { SPACING } from '../theme/tokens';

interface RowContentProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** The accessory at the end of the row. */
  children?: ReactNode;
}

export function RowContent({
  icon,
  label,
  description,
  isDestructive = false,
  children,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={isDestructive ? 'danger' : 'accentText'} />
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
