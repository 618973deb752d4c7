import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control around it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      style={{ lineHeight: size }}
      aria-hidden
    />
  );
});
