import type { ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { TextField } from '../../component/controls/TextField';
import { Sheet } from '../../component/overlays/Sheet';
import { AppText } from '../../component/text/AppText';
import { useIndexForm } from '../materials/useIndexForm';

interface AnswerFormProps {
  onSubmit(refractiveIndex: number): void;
}

function AnswerForm({ onSubmit }: AnswerFormProps): ReactElement {
  const { fieldProps, submitForm } = useIndexForm(onSubmit);
  return (
    <>
      <TextField {...fieldProps} testID="mystery-answer-input" />
      <AppText variant="footnote" color="textMuted">
        Choose a point on your line and divide sin θ₁ by sin θ₂.
      </AppText>
      <Button label="Reveal the material" onPress={submitForm} />
    </>
  );
}

interface AnswerSheetProps extends AnswerFormProps {
  isVisible: boolean;
  onClose(): void;
}

export function AnswerSheet({ isVisible, onSubmit, onClose }: AnswerSheetProps): ReactElement {
  function handleSubmit(refractiveIndex: number): void {
    onSubmit(refractiveIndex);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title="Your answer" onClose={onClose}>
      <AnswerForm onSubmit={handleSubmit} />
    </Sheet>
  );
}
