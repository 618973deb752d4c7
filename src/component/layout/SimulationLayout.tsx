import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { HEADER_HEIGHT, KEYBOARD_CLEARANCE, SPACING } from '../theme/tokens';
import { ScrollPage } from './ScrollPage';

// In portrait the canvas keeps the smaller of these two heights, and the controls scroll.
const MIN_CANVAS_HEIGHT = 250;
const MIN_CANVAS_FRACTION = 0.362;

interface SimulationLayoutProps {
  canvas: ReactNode;
  /**
   * The height that the controls need in portrait. The canvas takes the rest. It is a constant, not
   * a measurement, so that a note that appears during a drag moves neither canvas nor slider.
   */
  controlsHeight: number;
  /** Shown only on a tablet, at the bottom of the column of controls. */
  tabletFooter?: ReactNode;
  /** The controls and the readout. */
  children: ReactNode;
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

/** A fixed canvas above its scrolling controls, or beside them in a wide window. */
export function SimulationLayout({
  canvas,
  controlsHeight,
  tabletFooter,
  children,
}: SimulationLayoutProps): ReactElement {
  const { isWide, isTablet } = useWindowLayout();
  const { height } = useWindowDimensions();
  const minHeight = Math.min(MIN_CANVAS_HEIGHT, height * MIN_CANVAS_FRACTION);
  const maxHeight = useHeightAboveKeyboard();
  return (
    <KeyboardAvoidingView
      // In portrait the keyboard would cover all the controls, so the whole layout moves up.
      behavior="position"
      automaticOffset
      // The negative offset cancels the move. `enabled={false}` would keep it after a rotation.
      keyboardVerticalOffset={isWide ? -height : KEYBOARD_CLEARANCE}
      style={styles.container}
      contentContainerStyle={isWide ? styles.row : styles.column}
    >
      <View style={isWide ? styles.sideCanvas : [styles.topCanvas, { minHeight }]}>{canvas}</View>
      <View
        testID="simulation-controls"
        style={
          isWide
            ? styles.sideControls
            : [styles.bottomControls, { height: controlsHeight, maxHeight }]
        }
      >
        <ScrollPage enabled={isWide} contentContainerStyle={styles.controls}>
          {children}
          {isTablet && tabletFooter && <View style={styles.footer}>{tabletFooter}</View>}
        </ScrollPage>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  topCanvas: { flex: 1, paddingHorizontal: SPACING.md },
  sideCanvas: { flex: 1, paddingLeft: SPACING.md, paddingBottom: SPACING.md },
  bottomControls: { flexShrink: 1 },
  sideControls: { width: '48%', minWidth: 280, maxWidth: 360 },
  controls: { flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
  footer: { marginTop: 'auto', paddingVertical: SPACING.xs },
});
