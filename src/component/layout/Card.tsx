import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/tokens';

interface CardProps {
  /** `rows` pads only the sides, for rows that have their own height. */
  padding?: 'all' | 'rows' | 'none';
  /** Lays out the children. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ padding = 'all', style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[padding], style]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  all: { padding: SPACING.md, gap: SPACING.sm },
  rows: { paddingHorizontal: SPACING.md },
  none: { overflow: 'hidden' },
}));
