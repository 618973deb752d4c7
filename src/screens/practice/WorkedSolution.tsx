import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../component/canvas/Figure';
import { Button } from '../../component/controls/Button';
import { Card } from '../../component/layout/Card';
import { StepList } from '../../component/math/StepList';
import { SectionHeading } from '../../component/text/SectionHeading';
import { SPACING } from '../../component/theme/tokens';
import { useAppDispatch } from '../../store/hooks';
import { calculatorLoaded } from '../../store/inputs/calculatorSlice';
import type { PracticeProblem } from '../../types/practice';
import { useOpenTab } from '../shared/useOpenTab';

const DIAGRAM_HEIGHT = 190;

export function WorkedSolution({ problem }: { problem: PracticeProblem }): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();

  function openInCalculator(): void {
    dispatch(calculatorLoaded(problem.inputs));
    openTab('Calculator');
  }

  return (
    <>
      <SectionHeading title="Worked solution" />
      <Card padding="none">
        <View style={styles.steps}>
          <StepList steps={problem.steps} />
        </View>
        {problem.diagram !== null && (
          <Figure diagram={problem.diagram} height={DIAGRAM_HEIGHT} isRounded={false} />
        )}
      </Card>
      <Button
        label="Open in Calculator"
        variant="secondary"
        trailingIcon="calculator-variant-outline"
        onPress={openInCalculator}
      />
    </>
  );
}

const styles = StyleSheet.create({
  steps: { padding: SPACING.md },
});
