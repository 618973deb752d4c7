import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const VARIANTS: Record<ButtonVariant, { background: ColorName; color: ColorName }> = {
  primary: { background: 'accent', color: 'onAccent' },
  secondary: { background: 'surfaceRaised', color: 'text' },
  danger: { background: 'danger', color: 'surface' },
};

interface ButtonProps {
  label: string;
  variant?: ButtonVariant;
  trailingIcon?: IconName;
  /** See `Touchable`. */
  isRepeatable?: boolean;
  disabled?: boolean;
  testID?: string;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  trailingIcon,
  isRepeatable,
  disabled,
  testID,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[disabled ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={label}
      isRepeatable={isRepeatable}
      disabled={disabled}
      testID={testID}
      onPress={onPress}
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
