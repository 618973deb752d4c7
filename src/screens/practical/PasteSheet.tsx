import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { TextField } from '../../component/controls/TextField';
import { Sheet, type VisibilityProps } from '../../component/overlays/Sheet';
import { AppText } from '../../component/text/AppText';
import type { MeasurementMethod, Reading } from '../../types/practical';
import type { AngleColumns } from '../../utils/practical/paste/detectColumns';
import { readPastedText } from '../../utils/practical/paste/readPastedText';
import { MAX_READING_COUNT } from '../../utils/practical/practicals';
import { formatCount } from '../../utils/text/text';
import { ColumnChoices } from './ColumnChoices';
import { PastePreview } from './PastePreview';

interface PasteSheetProps extends VisibilityProps {
  method: MeasurementMethod;
  /** How many more readings the table can hold. */
  availableCount: number;
  onAdd(readings: Reading[]): void;
}

/** Reads a pasted table and previews it. Closing the sheet keeps the text. */
export function PasteSheet({
  isVisible,
  method,
  availableCount,
  onAdd,
  onClose,
}: PasteSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [chosenColumns, setChosenColumns] = useState<AngleColumns>();
  const content = useMemo(
    () => (text.trim() === '' ? null : readPastedText(text, method, chosenColumns)),
    [text, method, chosenColumns],
  );
  const readings = content?.kind === 'readings' ? content.readings : [];
  const countText = formatCount(readings.length, 'reading');
  const limitError =
    readings.length > availableCount
      ? `A table holds up to ${MAX_READING_COUNT} readings. This text has ${countText}, and there is space for ${availableCount}.`
      : undefined;

  function changeText(nextText: string): void {
    setText(nextText);
    setChosenColumns(undefined);
  }

  function addReadings(): void {
    onAdd(readings);
    changeText('');
    onClose();
  }

  const confirmButton = (
    <Button
      label={readings.length === 0 ? 'Add readings' : `Add ${countText}`}
      disabled={readings.length === 0 || limitError !== undefined}
      testID="practical-paste-confirm"
      onPress={addReadings}
    />
  );
  return (
    <Sheet isVisible={isVisible} title="Paste a table" footer={confirmButton} onClose={onClose}>
      <TextField
        label="Pasted text"
        testID="practical-paste-input"
        multiline
        numberOfLines={5}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={content?.kind === 'invalid' ? content.message : limitError}
        onChangeText={changeText}
      />
      {content?.kind === 'readings' && limitError === undefined ? (
        <>
          <ColumnChoices detection={content} onChange={setChosenColumns} />
          <PastePreview extraction={content} />
        </>
      ) : (
        <AppText variant="footnote" color="textMuted">
          Copy your angles from a spreadsheet or a message, then touch and hold the box to paste
          them. Headings and other columns can stay.
        </AppText>
      )}
    </Sheet>
  );
}
