import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../theme/tokens';
import { Touchable, type PressProps } from './Touchable';

type PillVariant = 'accent' | 'neutral' | 'selected' | 'link';

const VARIANTS: Record<PillVariant, { background?: ColorName; color: ColorName }> = {
  accent: { background: 'accentSurface', color: 'accentText' },
  neutral: { background: 'surfaceRaised', color: 'text' },
  selected: { background: 'text', color: 'background' },
  link: { color: 'accentText' },
};

interface PillButtonProps extends PressProps {
  label: string;
  /** The accessible name, where `label` is abbreviated or needs its context. */
  spokenLabel?: string;
  variant?: PillVariant;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A compact button: a header action, a picker's trigger, a filter chip or a text link. */
export function PillButton({
  label,
  spokenLabel = label,
  variant = 'accent',
  icon,
  trailingIcon,
  ...pressProps
}: PillButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-selected={variant === 'selected' || undefined}
      {...pressProps}
      style={styles.target}
    >
      <View
        style={[styles.pill, background ? { backgroundColor: colors[background] } : styles.link]}
      >
        {icon !== undefined && <Icon name={icon} color={color} size={17} />}
        <AppText
          variant="footnoteStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon !== undefined && <Icon name={trailingIcon} color={color} size={17} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1 },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  link: { paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
});
