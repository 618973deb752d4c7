import type { ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { NumberField } from '../../component/controls/NumberField';
import { Sheet, type VisibilityProps } from '../../component/overlays/Sheet';
import { AppText } from '../../component/text/AppText';
import type { Reading } from '../../types/practical';
import { createSlopeHint } from '../../utils/practical/mystery/feedback';
import { useIndexForm } from '../shared/useIndexForm';

interface AnswerFormProps {
  readings: readonly Reading[];
  onSubmit(refractiveIndex: number): void;
}

function AnswerForm({ readings, onSubmit }: AnswerFormProps): ReactElement {
  const { fieldProps, submitForm } = useIndexForm(onSubmit);
  return (
    <>
      <NumberField {...fieldProps} testID="mystery-answer-input" />
      <AppText variant="footnote" color="textMuted">
        {createSlopeHint(readings)}
      </AppText>
      <Button label="Reveal the material" onPress={submitForm} />
    </>
  );
}

type AnswerSheetProps = AnswerFormProps & VisibilityProps;

export function AnswerSheet({ readings, onSubmit, ...visibility }: AnswerSheetProps): ReactElement {
  return (
    <Sheet {...visibility} title="Your answer">
      <AnswerForm readings={readings} onSubmit={onSubmit} />
    </Sheet>
  );
}
