import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../component/layout/Card';
import { StepList } from '../../../component/math/StepList';
import { SPACING } from '../../../component/theme/tokens';
import { hasTypedText } from '../../../utils/formulas/form/formValues';
import { useDeferredCalculatorValues } from '../CalculatorProvider';
import { CardFigure } from './CardFigure';
import { ExampleCard } from './ExampleCard';
import { HintCard } from './HintCard';

/** The diagram and the steps, or a hint until there are any. */
export function SolutionCard(): ReactElement | null {
  const { form, errors, solution } = useDeferredCalculatorValues();
  if (solution === null) {
    // The example is offered only while it would replace nothing typed.
    return (
      <>
        <HintCard form={form} errors={errors} />
        {!hasTypedText(form) && <ExampleCard formulaId={form.formulaId} />}
      </>
    );
  }
  const { diagram, steps } = solution;
  if (steps.length === 0) {
    return null;
  }
  return (
    <Card padding="none">
      {diagram !== undefined && <CardFigure diagram={diagram} />}
      <View style={styles.steps}>
        <StepList steps={steps} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { padding: SPACING.md },
});
