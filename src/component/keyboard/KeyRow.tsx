import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Touchable } from '../controls/Touchable';
import { AppText, type TextVariant } from '../text/AppText';
import { Icon } from '../text/Icon';
import { createThemedStyles } from '../theme/createThemedStyles';
import { READABLE_WIDTH_STYLE, SPACING } from '../theme/tokens';
import type { KeyRowTarget } from './useKeyRowInput';

export const KEY_ROW_HEIGHT = 52;

/** The characters that a printed number needs and the decimal pad lacks. */
const MATH_KEYS = [
  { label: 'Divide', symbol: '/', text: '/' },
  { label: 'Square root', symbol: '√', text: '√' },
  { label: 'Multiply', symbol: '×', text: '×' },
  { label: 'Times ten to the power', symbol: '×10ⁿ', text: '×10^' },
  { label: 'Minus', symbol: '−', text: '−' },
];

const KEY_COUNT = MATH_KEYS.length + 2;

interface KeyProps {
  label: string;
  onPress(): void;
  children: ReactNode;
}

function Key({ label, onPress, children }: KeyProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} isRepeatable onPress={onPress} style={styles.key}>
      <View style={styles.keyFace}>{children}</View>
    </Touchable>
  );
}

/** Has a fixed size, as the text on the system's keys has. */
function KeyText({ text, variant }: { text: string; variant: TextVariant }): ReactElement {
  return (
    <AppText variant={variant} maxFontSizeMultiplier={1}>
      {text}
    </AppText>
  );
}

/** Next and Done, which the decimal pad of iOS lacks, and the math keys for a numeric `target`. */
export function KeyRow({
  target,
  style,
}: {
  target: KeyRowTarget;
  style?: ViewStyle;
}): ReactElement {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <View testID="key-row" style={[styles.row, style, !isKeyboardVisible && styles.hidden]}>
      <View role="toolbar" style={styles.keys}>
        {target.isNumeric &&
          MATH_KEYS.map(({ label, symbol, text }) => (
            <Key key={label} label={label} onPress={() => target.insertText(text)}>
              <KeyText text={symbol} variant={symbol.length === 1 ? 'heading' : 'footnoteStrong'} />
            </Key>
          ))}
        <Key label="Next field" onPress={target.focusNext}>
          <Icon name="chevron-right" />
        </Key>
        <Key label="Done" onPress={Keyboard.dismiss}>
          <KeyText text="Done" variant="footnoteStrong" />
        </Key>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    height: KEY_ROW_HEIGHT,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  hidden: { display: 'none' },
  keys: {
    ...READABLE_WIDTH_STYLE,
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
  },
  // The gap between the faces is inside the touch targets, which keeps them 44 wide at 320.
  key: { width: `${100 / KEY_COUNT}%`, paddingHorizontal: 2.5, paddingVertical: 5 },
  keyFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.surfaceRaised,
  },
}));
