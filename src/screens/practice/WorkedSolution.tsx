import type { ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { Card } from '../../component/layout/Card';
import { StepList } from '../../component/math/StepList';
import { SectionHeading } from '../../component/text/SectionHeading';
import type { CalculatedProblem } from '../../types/practice';
import { useOpenCalculator } from '../shared/useOpenCalculator';

export function WorkedSolution({ problem }: { problem: CalculatedProblem }): ReactElement {
  const openCalculator = useOpenCalculator();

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
        onPress={() => openCalculator(problem.inputs)}
      />
    </>
  );
}
