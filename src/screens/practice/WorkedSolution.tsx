import type { ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { Card } from '../../component/layout/Card';
import { StepList } from '../../component/math/StepList';
import { SectionHeading } from '../../component/text/SectionHeading';
import { useAppDispatch } from '../../store/hooks';
import { calculatorLoaded } from '../../store/inputs/calculatorSlice';
import type { CalculatedProblem } from '../../types/practice';
import { useOpenTab } from '../shared/useOpenTab';

export function WorkedSolution({ problem }: { problem: CalculatedProblem }): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();

  function openInCalculator(): void {
    dispatch(calculatorLoaded(problem.inputs));
    openTab('Calculator');
  }

  return (
    <>
      <SectionHeading title="Worked solution" />
      <Card>
        <StepList steps={problem.steps} />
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
