import type { ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { NumberField } from '../../component/controls/NumberField';
import { Sheet, type VisibilityProps } from '../../component/overlays/Sheet';
import { AppText } from '../../component/text/AppText';
import type { Reading } from '../../types/practical';
import { analyzeReadings, listFittedMeasurements } from '../../utils/practical/analyzeReadings';
import { DEFAULT_METHOD } from '../../utils/practical/practicals';
import { formatComputedValues } from '../../utils/practical/rowText';
import { useIndexForm } from '../shared/useIndexForm';

const METHOD_HINT = 'Divide sin θ₁ by sin θ₂.';

/** Repeats one row of the table, which the sheet covers. */
function formatHint(readings: readonly Reading[]): string {
  const { measurements } = analyzeReadings(readings, DEFAULT_METHOD);
  const [measurement] = listFittedMeasurements(measurements).sort(
    (first, second) => second.incidenceDeg - first.incidenceDeg,
  );
  if (measurement === undefined) {
    return METHOD_HINT;
  }
  const [incidenceSine, refractionSine] = formatComputedValues(measurement);
  return `${METHOD_HINT} At your largest angle they are ${incidenceSine} and ${refractionSine}.`;
}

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
        {formatHint(readings)}
      </AppText>
      <Button label="Reveal the material" onPress={submitForm} />
    </>
  );
}

type AnswerSheetProps = AnswerFormProps & VisibilityProps;

export function AnswerSheet({
  isVisible,
  readings,
  onSubmit,
  onClose,
}: AnswerSheetProps): ReactElement {
  function handleSubmit(refractiveIndex: number): void {
    onSubmit(refractiveIndex);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title="Your answer" onClose={onClose}>
      <AnswerForm readings={readings} onSubmit={handleSubmit} />
    </Sheet>
  );
}
