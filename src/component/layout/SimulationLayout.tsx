import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRevealScroll } from '../hooks/useRevealScroll';
import { useLeastHeight } from '../hooks/useLeastHeight';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { HEADER_HEIGHT, KEYBOARD_CLEARANCE, SPACING } from '../theme/tokens';
import { CanvasKeyboardView } from './CanvasKeyboardView';
import { ScrollPage } from './ScrollPage';
import { TOOLBAR_HEIGHT } from './Toolbar';

/** In portrait, a phone's canvas keeps the smaller of two heights while the controls scroll. */
const MIN_CANVAS_HEIGHTS = {
  small: { points: 210, windowFraction: 0.3 },
  medium: { points: 260, windowFraction: 0.362 },
  large: { points: 310, windowFraction: 0.44 },
  largest: { points: 400, windowFraction: 0.54 },
};

interface SimulationLayoutProps {
  canvas: ReactNode;
  minCanvasSize?: keyof typeof MIN_CANVAS_HEIGHTS;
  /** A `Toolbar`, which does not scroll. */
  toolbar?: ReactNode;
  /** The controls. In portrait they get the height that they need, and the canvas the rest. */
  children: ReactNode;
  /** Shown under the controls, or beside them on a tablet in portrait. */
  results?: ReactNode;
  /** Scrolls `results` into view when it becomes true. */
  revealsResults?: boolean;
  /** Shown last. */
  footer?: ReactNode;
  /** The height that is kept in view for `footer`. */
  footerHeight?: number;
}

/** Returns the height between the screen's header and the keyboard, or undefined without one. */
function useHeightAboveKeyboard(): number | undefined {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  if (keyboardHeight === 0) {
    return undefined;
  }
  return height - insets.top - HEADER_HEIGHT - KEYBOARD_CLEARANCE - keyboardHeight;
}

/** A fixed canvas above its scrolling controls, or beside them in landscape. */
export function SimulationLayout({
  canvas,
  minCanvasSize = 'medium',
  toolbar,
  children,
  results,
  revealsResults = false,
  footer,
  footerHeight = SPACING.sm,
}: SimulationLayoutProps): ReactElement {
  const { isLandscape, isTablet, isSmall } = useWindowLayout();
  const { width, height, fontScale } = useWindowDimensions();
  const maxHeight = useHeightAboveKeyboard();
  // A control, an error or a note that appears scrolls the page, and moves nothing above it.
  const [contentHeight, handleContentLayout] = useLeastHeight(
    `${width} ${fontScale} ${minCanvasSize}`,
  );
  // On a small phone, the footer would push the top of the results out of view.
  const revealedY = contentHeight && contentHeight + (isSmall ? 0 : footerHeight);
  const scrollProps = useRevealScroll(revealsResults ? revealedY : undefined);
  const controlsHeight =
    contentHeight && contentHeight + footerHeight + (toolbar ? TOOLBAR_HEIGHT : 0);
  const hasTwoColumns = isTablet && !isLandscape && results !== undefined;
  const { points, windowFraction } = MIN_CANVAS_HEIGHTS[minCanvasSize];
  const minHeight = Math.min(height * windowFraction, isTablet ? Infinity : points);
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];

  return (
    <CanvasKeyboardView>
      <View style={isLandscape ? styles.sideCanvas : [styles.topCanvas, { minHeight }]}>
        {canvas}
      </View>
      <View
        testID="simulation-controls"
        style={
          isLandscape
            ? styles.sideControls
            : [styles.bottomControls, { height: controlsHeight, maxHeight }]
        }
      >
        {toolbar}
        <ScrollPage {...scrollProps} enabled={isLandscape} contentContainerStyle={styles.content}>
          <View
            onLayout={handleContentLayout}
            style={hasTwoColumns ? styles.columns : styles.stack}
          >
            <View style={columnStyle}>{children}</View>
            {results !== undefined && <View style={columnStyle}>{results}</View>}
          </View>
          <View testID="simulation-footer" style={{ minHeight: footerHeight }}>
            {footer}
          </View>
        </ScrollPage>
      </View>
    </CanvasKeyboardView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  topCanvas: { flex: 1, paddingHorizontal: SPACING.md },
  sideCanvas: { flex: 1, paddingLeft: SPACING.md, paddingBottom: SPACING.md },
  bottomControls: { flexShrink: 1 },
  sideControls: { width: '40%', minWidth: 296, maxWidth: 380 },
  content: { maxWidth: '100%', gap: 0, paddingBottom: 0 },
  stack: { gap: SPACING.xs },
  columns: { flexDirection: 'row', gap: SPACING.xl, paddingTop: SPACING.sm },
});
