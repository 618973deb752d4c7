import { useState } from 'react';
import { createNumberHint, isIncompleteNumber } from '../../utils/forms/numberHint';
import { validateNumberText, type NumberRule } from '../../utils/forms/numberRules';

interface Edit {
  text: string;
  error: string | null;
  /** True while the user is completing text such as "4/". */
  isErrorHidden: boolean;
  /** The value before the user started typing. */
  initialValue: number;
  /** The value that this edit last committed. */
  committedValue: number;
  /** Reverts everything that this edit has committed. */
  undoCommits(): void;
}

interface TypedNumberOptions {
  value: number;
  /** The unit of `value`, to which a typed unit is converted. */
  unit: string;
  rule: NumberRule;
  onCommit(value: number): void;
  /** Called before an edit's first commit. Returns a function that restores the current state. */
  createUndo(): () => void;
}

interface TypedNumber {
  /** What the user typed, or null while the field shows the formatted value. */
  typedText: string | null;
  error: string | null;
  /** The value that an expression is read as, such as "= 1.333". */
  hint: string | null;
  handleChangeText(text: string): void;
  handleBlur(): void;
}

/**
 * The state of a field that commits `value` on every valid keystroke. Invalid text stays in the
 * field and restores the initial value, so that "95" does not leave the result for "9".
 */
export function useTypedNumber({
  value,
  unit,
  rule,
  onCommit,
  createUndo,
}: TypedNumberOptions): TypedNumber {
  const [edit, setEdit] = useState<Edit | null>(null);
  if (edit !== null && edit.committedValue !== value) {
    // Another control changed the value.
    setEdit(null);
  }

  function handleChangeText(text: string): void {
    const validation = validateNumberText(text, rule, unit);
    const initialValue = edit?.initialValue ?? value;
    const undoCommits = edit?.undoCommits ?? createUndo();
    const nextEdit = {
      text,
      initialValue,
      undoCommits,
      isErrorHidden: isIncompleteNumber(text, unit),
    };
    if (validation.kind === 'valid') {
      setEdit({ ...nextEdit, error: null, committedValue: validation.value });
      if (validation.value !== value) {
        onCommit(validation.value);
      }
    } else {
      setEdit({ ...nextEdit, error: validation.message, committedValue: initialValue });
      if (edit?.error === null) {
        undoCommits();
      }
    }
  }

  function handleBlur(): void {
    setEdit(edit === null || edit.error === null ? null : { ...edit, isErrorHidden: false });
  }

  return {
    typedText: edit?.text ?? null,
    error: edit === null || edit.isErrorHidden ? null : edit.error,
    hint: edit && createNumberHint(edit.text, unit),
    handleChangeText,
    handleBlur,
  };
}
