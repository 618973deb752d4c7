import { createContext, useContext, useEffect, useRef, useState } from 'react';
import type { Dispatch, RefObject, SetStateAction } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** The focused input, as the key row operates it. */
export interface KeyRowTarget {
  isNumeric: boolean;
  /** Replaces the selection with `text`, and moves the cursor to its end. */
  insertText(text: string): void;
  focusNext(): void;
}

export const KeyRowTargetContext = createContext<Dispatch<SetStateAction<KeyRowTarget | null>>>(
  () => {},
);

type Selection = Required<NonNullable<TextInputProps['selection']>>;

/** Returns the props that make an input the key row's target while it has the focus. */
export function useKeyRowInput(
  inputRef: RefObject<TextInput | null>,
  inputProps: TextInputProps,
  onNext: () => void,
): TextInputProps {
  const { value = '', keyboardType, selectTextOnFocus, onChangeText, onFocus, onBlur } = inputProps;
  const setTarget = useContext(KeyRowTargetContext);
  const [isFocused, setIsFocused] = useState(false);
  const selectionRef = useRef<Selection>(null);
  // The selection is controlled only from an insertion until the next native selection event.
  const [controlledSelection, setControlledSelection] = useState<Selection>();
  const isNumeric = keyboardType === 'decimal-pad';
  const focusNext = useLatestCallback(onNext);

  const insertText = useLatestCallback((text: string) => {
    const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
    const newValue = value.slice(0, start) + text + value.slice(end);
    // The native input applies `maxLength` only to its own keys.
    if (newValue.length > (inputProps.maxLength ?? Infinity)) {
      return;
    }
    const cursorIndex = Math.min(start, value.length) + text.length;
    // iOS sends no event for a selection that is set in code.
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setControlledSelection(selectionRef.current);
    onChangeText?.(newValue);
  });

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const target = { isNumeric, insertText, focusNext };
    setTarget(target);
    return () => setTarget(currentTarget => (currentTarget === target ? null : currentTarget));
  }, [isFocused, isNumeric, insertText, focusNext, setTarget]);

  return {
    selection: controlledSelection,
    onSelectionChange: ({ nativeEvent }) => {
      selectionRef.current = nativeEvent.selection;
      setControlledSelection(undefined);
    },
    onFocus: event => {
      // iOS applies `selectTextOnFocus` only in its `focus` command, which Next does not use.
      if (selectTextOnFocus && Platform.OS === 'ios') {
        selectionRef.current = { start: 0, end: value.length };
        inputRef.current?.setSelection(0, value.length);
      }
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: event => {
      setIsFocused(false);
      setControlledSelection(undefined);
      onBlur?.(event);
    },
  };
}
