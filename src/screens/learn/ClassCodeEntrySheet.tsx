import { useState, type ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { TextField } from '../../component/controls/TextField';
import { Sheet } from '../../component/overlays/Sheet';
import { decodeClassCode, findClassCode } from '../../utils/practice/classCodes/classCode';
import { ReadingsWarning } from '../shared/classCodes/ReadingsWarning';
import { useOpenClassCode } from '../shared/classCodes/useOpenClassCode';

/** Enough for a pasted message that contains a code. */
const MAX_TEXT_LENGTH = 500;

interface ClassCodeEntrySheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function ClassCodeEntrySheet({
  isVisible,
  onClose,
}: ClassCodeEntrySheetProps): ReactElement {
  const openClassCode = useOpenClassCode();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const decoded = decodeClassCode(findClassCode(text) ?? text);

  function handleChangeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function handleSubmit(): void {
    if (decoded.kind === 'invalid') {
      setError(decoded.message);
      return;
    }
    setText('');
    onClose();
    openClassCode(decoded.content);
  }

  return (
    <Sheet isVisible={isVisible} title="Enter a class code" onClose={onClose}>
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="go"
        submitBehavior="submit"
        label="Six letters and digits"
        testID="class-code-input"
        value={text}
        error={error}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      {decoded.kind === 'valid' && <ReadingsWarning content={decoded.content} />}
      <Button label="Open" testID="class-code-submit" onPress={handleSubmit} />
    </Sheet>
  );
}
