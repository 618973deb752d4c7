import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../text/Icon';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  isFilled?: boolean;
  /** See `Touchable`. */
  isRepeatable?: boolean;
  disabled?: boolean;
  testID?: string;
  onPress(): void;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  color = 'text',
  isFilled = false,
  isRepeatable,
  disabled,
  testID,
  onPress,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors.surfaceRaised;
  return (
    <Touchable
      aria-label={label}
      isRepeatable={isRepeatable}
      disabled={disabled}
      testID={testID}
      onPress={onPress}
      style={styles.centered}
    >
      <View style={[styles.centered, styles.circle, isFilled && { backgroundColor }]}>
        <Icon name={icon} size={isFilled ? 20 : 24} color={color} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: 36, height: 36, borderRadius: RADII.pill },
});
