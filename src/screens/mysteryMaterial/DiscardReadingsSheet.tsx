import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../component/overlays/ConfirmSheet';

interface DiscardReadingsSheetProps {
  isVisible: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function DiscardReadingsSheet(props: DiscardReadingsSheetProps): ReactElement {
  return (
    <ConfirmSheet
      {...props}
      title="Discard your readings?"
      message="This ends the round, and its table and graph are not kept."
      confirmLabel="Discard"
      cancelLabel="Keep them"
    />
  );
}
