import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { guardPress } from './doubleTapGuard';

/** The props that every button passes on to its `Touchable`. */
export interface PressProps {
  /** For a control that is tapped several times in a row, such as + or Undo. A switch always is. */
  isRepeatable?: boolean;
  disabled?: boolean;
  accessibilityHint?: string;
  testID?: string;
  onPress(): void;
}

interface TouchableProps extends PressProps, Omit<PressableProps, 'style' | keyof PressProps> {
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every tappable control: a role, a 44 pt target, pressed and disabled states, and the
 * double-tap guard.
 */
export function Touchable({
  isRepeatable,
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      onPress={guardPress(onPress, isRepeatable || pressableProps.role === 'switch')}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
