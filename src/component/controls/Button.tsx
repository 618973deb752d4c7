import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';
import { Touchable, type PressProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const VARIANTS: Record<ButtonVariant, { background: ColorName; color: ColorName }> = {
  primary: { background: 'accent', color: 'onAccent' },
  secondary: { background: 'surfaceRaised', color: 'text' },
  danger: { background: 'danger', color: 'surface' },
};

interface ButtonProps extends PressProps {
  label: string;
  variant?: ButtonVariant;
  trailingIcon?: IconName;
}

export function Button({
  label,
  variant = 'primary',
  trailingIcon,
  ...pressProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[pressProps.disabled ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={label}
      {...pressProps}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon !== undefined && <Icon name={trailingIcon} color={color} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
