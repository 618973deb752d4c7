import type { ReactElement } from 'react';
import { Button } from '../controls/Button';
import { Columns } from '../layout/Columns';
import { AppText } from '../text/AppText';
import { ErrorText } from '../text/ErrorText';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Why the confirmed action failed. A toast would be hidden behind the sheet. */
  error?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  error,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const buttons = (
    <Columns>
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
    </Columns>
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      hasCloseButton={false}
      footer={buttons}
      onClose={onCancel}
    >
      <AppText color="textMuted">{message}</AppText>
      {error !== undefined && <ErrorText message={error} />}
    </Sheet>
  );
}
