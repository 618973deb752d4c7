import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { READABLE_WIDTH_STYLE, SPACING } from '../theme/tokens';

/** Keeps `children` visible under a scrolling page. */
export function PageFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: { borderTopWidth: 1, borderColor: colors.border },
  content: {
    ...READABLE_WIDTH_STYLE,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
