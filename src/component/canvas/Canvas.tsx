import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Viewport } from '../../types/geometry';
import { CANVAS_BUTTON_MARGIN, createViewport } from '../../utils/scene/viewport';
import { IconButton } from '../controls/IconButton';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import type { IconName } from '../text/Icon';
import { CANVAS_COLORS, DARK_COLORS } from '../theme/colors';
import { ThemeProvider } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';

const FRAME_WIDTH = 1;

const ViewportContext = createContext<Viewport | null>(null);

export interface CanvasButton {
  icon: IconName;
  label: string;
  /** Given for a button that is a switch. */
  isChecked?: boolean;
  onPress(): void;
}

interface CanvasProps {
  /** One sentence on the present state, for screen readers. */
  description: string;
  variant?: 'standard' | 'presentation';
  /** Without a height the canvas fills its parent. */
  height?: number;
  isRounded?: boolean;
  buttons?: readonly CanvasButton[];
  testID?: string;
  /** Mounted once the canvas has a size, which they read with `useViewport`. */
  children: ReactNode;
}

export function Canvas({
  description,
  variant = 'standard',
  height,
  isRounded = true,
  buttons = [],
  testID,
  children,
}: CanvasProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const viewport = useMemo(
    () => size && createViewport(size, variant, buttons.length),
    [size, variant, buttons.length],
  );
  const hasFrame = isRounded && variant === 'standard';
  return (
    <ThemeProvider preference="dark">
      <View style={[height === undefined ? styles.fill : { height }, hasFrame && styles.frame]}>
        <View
          accessible
          role="img"
          aria-label={description}
          testID={testID}
          onLayout={handleLayout}
          style={[styles.drawing, isRounded && styles.rounded]}
        >
          {viewport !== null && <ViewportContext value={viewport}>{children}</ViewportContext>}
        </View>
        <View style={styles.buttons}>
          {buttons.map((button, index) => (
            <IconButton key={index} isFilled {...button} />
          ))}
        </View>
      </View>
    </ThemeProvider>
  );
}

export function useViewport(): Viewport {
  const viewport = useContext(ViewportContext);
  if (viewport === null) {
    throw new Error('useViewport requires a Canvas ancestor');
  }
  return viewport;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  drawing: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: CANVAS_COLORS.background,
  },
  frame: {
    borderRadius: RADII.canvas,
    borderWidth: FRAME_WIDTH,
    borderColor: DARK_COLORS.border,
    backgroundColor: CANVAS_COLORS.background,
  },
  rounded: { borderRadius: RADII.canvas - FRAME_WIDTH },
  buttons: {
    position: 'absolute',
    left: CANVAS_BUTTON_MARGIN,
    bottom: CANVAS_BUTTON_MARGIN,
    flexDirection: 'row',
  },
});
