import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { CANVAS_COLORS } from '../theme/colors';
import { ThemeProvider } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';

/** The room that the slider leaves for the two buttons at the end of its row. */
export const PRESENTATION_BUTTONS_WIDTH = 2 * MIN_TOUCH_SIZE + SPACING.sm;

interface PresentationLayoutProps {
  /** A `Canvas` of the `presentation` variant. */
  canvas: ReactNode;
  /** A `PresentationValues`. */
  values?: ReactNode;
  /** A `PresentationSlider`. */
  slider: ReactNode;
  onOpenSetups(): void;
  onClose(): void;
}

/** A canvas that fills the screen, above one slider. It is dark in both themes. */
export function PresentationLayout({
  canvas,
  values,
  slider,
  onOpenSetups,
  onClose,
}: PresentationLayoutProps): ReactElement {
  return (
    <ThemeProvider preference="dark">
      <StatusBar hidden />
      <SafeAreaView style={styles.screen}>
        {canvas}
        {values}
        <View style={styles.controls}>
          {slider}
          <View style={styles.buttons}>
            <IconButton
              icon="bookmark-multiple-outline"
              label="Saved set-ups"
              isFilled
              onPress={onOpenSetups}
            />
            <IconButton
              icon="arrow-collapse"
              label="Leave presentation"
              isFilled
              onPress={onClose}
            />
          </View>
        </View>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CANVAS_COLORS.background },
  controls: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  buttons: { position: 'absolute', right: SPACING.md, bottom: SPACING.xs, flexDirection: 'row' },
});
