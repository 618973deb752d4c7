import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KEY_ROW_HEIGHT, KeyRow } from './KeyRow';
import { KeyRowTargetContext, type KeyRowTarget } from './useKeyRowInput';

const STICKY_OFFSET = { closed: KEY_ROW_HEIGHT };

/** Shows the key row of the inputs in `children` on top of the keyboard, over the whole window. */
export function WindowKeyRowHost({ children }: { children: ReactNode }): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const [target, setTarget] = useState<KeyRowTarget | null>(null);
  return (
    <>
      <KeyRowTargetContext value={setTarget}>{children}</KeyRowTargetContext>
      <View style={styles.overlay}>
        <KeyboardStickyView offset={STICKY_OFFSET} testID="key-row-anchor">
          {target && <KeyRow target={target} style={{ paddingLeft: left, paddingRight: right }} />}
        </KeyboardStickyView>
      </View>
    </>
  );
}

/** Shows the key row under `children`. For a modal, whose native window covers the main one. */
export function InlineKeyRowHost({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [target, setTarget] = useState<KeyRowTarget | null>(null);
  return (
    <>
      <KeyRowTargetContext value={setTarget}>{children}</KeyRowTargetContext>
      {/* The keyboard covers the bottom inset, so the row takes the parent's padding for it. */}
      {target?.isNumeric && <KeyRow target={target} style={{ marginBottom: -bottom }} />}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
