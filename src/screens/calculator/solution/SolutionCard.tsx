import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../component/canvas/Figure';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Card } from '../../../component/layout/Card';
import { Divider } from '../../../component/layout/Divider';
import { StepList } from '../../../component/math/StepList';
import { SPACING } from '../../../component/theme/tokens';
import { hasTypedText } from '../../../utils/formulas/form/formValues';
import { useDeferredCalculatorValues } from '../CalculatorProvider';
import { ExampleCard } from './ExampleCard';
import { HintCard } from './HintCard';
import { PaperViewLink } from './PaperViewLink';

const DIAGRAM_HEIGHTS = { phone: 196, tablet: 360 };

/** The diagram and the steps, or a hint until there are any. */
export function SolutionCard(): ReactElement | null {
  const { form, errors, solution } = useDeferredCalculatorValues();
  const { isTablet } = useWindowLayout();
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
      {diagram !== undefined && (
        <>
          <Figure
            diagram={diagram}
            height={DIAGRAM_HEIGHTS[isTablet ? 'tablet' : 'phone']}
            isRounded={false}
          />
          <Divider />
        </>
      )}
      <View style={styles.steps}>
        <StepList steps={steps} />
        {diagram !== undefined && <PaperViewLink form={form} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { padding: SPACING.md },
});
