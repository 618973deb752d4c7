import type { ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { IconButton } from '../../component/controls/IconButton';
import { RowContent } from '../../component/controls/RowContent';
import { TextField } from '../../component/controls/TextField';
import { RowCard } from '../../component/layout/RowList';
import { ScrollPage } from '../../component/layout/ScrollPage';

interface LinkFormProps {
  text: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onSubmit(): void;
  /** Replaces the button once `text` has been read as a class code. */
  preview: ReactElement | null;
}

export function LinkForm({
  text,
  error,
  onChangeText,
  onSubmit,
  preview,
}: LinkFormProps): ReactElement {
  return (
    <ScrollPage>
      <TextField
        autoFocus={text === ''}
        label="Link or class code"
        placeholder="Paste a link or a whole message, or type a code"
        multiline
        numberOfLines={4}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        submitBehavior="submit"
        testID="link-input"
        value={text}
        error={error}
        accessory={
          <IconButton
            icon="close-circle"
            label="Clear text"
            color="textMuted"
            disabled={text === ''}
            onPress={() => onChangeText('')}
          />
        }
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
      {preview ?? <Button label="Open" testID="link-submit" onPress={onSubmit} />}
      <RowCard>
        <RowContent
          icon="eye-outline"
          label="You see it first"
          description="Nothing is added until you confirm, and nothing of yours is replaced."
        />
        <RowContent
          icon="qrcode"
          label="Have a QR code?"
          description="Point your phone’s camera app at it."
        />
      </RowCard>
    </ScrollPage>
  );
}
