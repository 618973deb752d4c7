import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../text/Icon';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { Touchable, type PressProps } from './Touchable';

interface IconButtonProps extends PressProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  isFilled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  color = 'text',
  isFilled = false,
  ...pressProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors.surfaceRaised;
  return (
    <Touchable aria-label={label} {...pressProps} style={styles.centered}>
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
