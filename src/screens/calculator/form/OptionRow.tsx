import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable, type PressProps } from '../../../component/controls/Touchable';
import { AppText } from '../../../component/text/AppText';
import { Icon } from '../../../component/text/Icon';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../../component/theme/tokens';

interface OptionRowProps extends PressProps {
  label: string;
  description?: string;
  isSelected: boolean;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** One option of a radio group in a sheet. */
export function OptionRow({
  label,
  description,
  isSelected,
  children,
  ...pressProps
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      {...pressProps}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accentText' : 'textMuted'}
        size={20}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      <View aria-hidden>{children}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: colors.accentSurface },
  text: { flex: 1 },
}));
