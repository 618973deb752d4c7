import type { ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { ErrorText } from '../../component/text/ErrorText';
import type { Practical } from '../../types/practical';
import { createSpreadsheetText } from '../../utils/practical/spreadsheetText';
import { useSendText } from '../shared/sharing/useSendText';

/** Sends the readings and the result as text that pastes into a spreadsheet. */
export function SendTableButton({ practical }: { practical: Practical }): ReactElement {
  const { sendText, error } = useSendText();
  return (
    <>
      <Button
        label="Send table"
        variant="secondary"
        onPress={() => sendText(createSpreadsheetText(practical))}
      />
      {error !== undefined && <ErrorText message={error} />}
    </>
  );
}
