import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../component/canvas/Figure';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Card } from '../../../component/layout/Card';
import { Divider } from '../../../component/layout/Divider';
import { StepList } from '../../../component/math/StepList';
import { SPACING } from '../../../component/theme/tokens';
import { hasTypedText } from '../../../utils/formulas/form/formValues';
import { useCalculatorValues } from '../CalculatorProvider';
import { ExampleCard } from './ExampleCard';
import { HintCard } from './HintCard';

const PHONE_DIAGRAM_HEIGHT = 170;
const TABLET_DIAGRAM_HEIGHT = 360;

/** The diagram and the steps of the solution, or a hint until there is one. */
export function SolutionCard(): ReactElement | null {
  const { form, solution } = useCalculatorValues();
  const { isTablet } = useWindowLayout();
  if (solution === null) {
    // The example is offered only while it would replace nothing typed.
    return (
      <>
        <HintCard />
        {!hasTypedText(form) && <ExampleCard />}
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
            height={isTablet ? TABLET_DIAGRAM_HEIGHT : PHONE_DIAGRAM_HEIGHT}
            isRounded={false}
          />
          <Divider />
        </>
      )}
      <View style={styles.steps}>
        <StepList
          steps={steps}
          resultColor={form.solveFor === 'theta1' ? 'incidenceAngle' : 'refractionAngle'}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { padding: SPACING.md },
});
