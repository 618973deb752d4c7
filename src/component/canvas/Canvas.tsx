import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Viewport } from '../../types/geometry';
import { createViewport } from '../../utils/scene/viewport';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { ThemeProvider } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { CANVAS_PALETTES, type DrawingProps, type PaletteName } from './palettes';

const FRAME_WIDTH = 1;

const DrawingContext = createContext<DrawingProps | null>(null);

interface CanvasProps {
  /** One sentence on the present state, for screen readers. */
  description: string;
  variant?: 'standard' | 'presentation';
  /** Without a height the canvas fills its parent. */
  height?: number;
  isRounded?: boolean;
  palette?: PaletteName;
  testID?: string;
  /** Mounted once the canvas has a size, which they read with `useViewport`. */
  children: ReactNode;
}

export function Canvas({
  description,
  variant = 'standard',
  height,
  isRounded = true,
  palette: paletteName = 'dark',
  testID,
  children,
}: CanvasProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const palette = CANVAS_PALETTES[paletteName];
  const drawing = useMemo(
    () => size && { viewport: createViewport(size, variant), palette },
    [size, variant, palette],
  );
  const colors = { backgroundColor: palette.background, borderColor: palette.border };
  const hasFrame = isRounded && variant === 'standard';
  return (
    <ThemeProvider preference="dark">
      <View
        style={[
          height === undefined ? styles.fill : { height },
          hasFrame && [styles.frame, colors],
        ]}
      >
        <View
          accessible
          role="img"
          aria-label={description}
          testID={testID}
          onLayout={handleLayout}
          style={[styles.drawing, colors, isRounded && styles.rounded]}
        >
          {drawing !== null && <DrawingContext value={drawing}>{children}</DrawingContext>}
        </View>
      </View>
    </ThemeProvider>
  );
}

export function useDrawing(): DrawingProps {
  return useRequiredContext(DrawingContext, 'Canvas');
}

export function useViewport(): Viewport {
  return useDrawing().viewport;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  drawing: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
  },
  frame: {
    borderRadius: RADII.canvas,
    borderWidth: FRAME_WIDTH,
  },
  rounded: { borderRadius: RADII.canvas - FRAME_WIDTH },
});
