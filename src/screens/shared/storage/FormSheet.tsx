import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../../component/controls/Button';
import { Columns } from '../../../component/layout/Columns';
import { Sheet, type VisibilityProps } from '../../../component/overlays/Sheet';
import { ErrorText } from '../../../component/text/ErrorText';
import type { FormSave } from './useFormSave';

interface FormSheetProps extends VisibilityProps {
  title: string;
  formSave: FormSave;
  onSubmit(): void;
  /** Returns the fields to their initial values. */
  onReset(): void;
  onDismiss?(): void;
  children: ReactNode;
}

/** A form in a sheet. Cancel discards the text and a failed save; other ways of closing keep both. */
export function FormSheet({
  formSave,
  onSubmit,
  onReset,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  function closeSheet(): void {
    formSave.keepChanges();
    onClose();
  }

  function cancelEdit(): void {
    formSave.discardChanges();
    onReset();
    onClose();
  }

  return (
    <Sheet {...sheetProps} onClose={closeSheet}>
      {children}
      {formSave.error !== undefined && <ErrorText message={formSave.error} />}
      <Columns>
        <Button label="Cancel" variant="secondary" onPress={cancelEdit} />
        <Button label="Save" onPress={onSubmit} />
      </Columns>
    </Sheet>
  );
}
