import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { CANVAS_COLORS } from '../theme/colors';
import { ThemeProvider } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';

interface PresentationLayoutProps {
  /** A `Canvas` of the `presentation` variant. */
  canvas: ReactNode;
  slider: ReactNode;
  onClose(): void;
}

/** A canvas that fills the screen, above one slider. It is dark in both themes. */
export function PresentationLayout({
  canvas,
  slider,
  onClose,
}: PresentationLayoutProps): ReactElement {
  return (
    <ThemeProvider preference="dark">
      <StatusBar hidden />
      <SafeAreaView style={styles.screen}>
        {canvas}
        <View style={styles.controls}>
          {slider}
          <IconButton icon="arrow-collapse" label="Leave presentation" isFilled onPress={onClose} />
        </View>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CANVAS_COLORS.background },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
  },
});
