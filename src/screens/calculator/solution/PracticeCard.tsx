import type { ReactElement } from 'react';
import { Card } from '../../../component/layout/Card';
import { CALCULATION_TOPICS } from '../../../utils/practice/topics/calculationTopics';
import { PracticeLink } from '../../shared/PracticeLink';
import { useDeferredCalculatorValues } from '../CalculatorProvider';

/** Leads from a solved problem to the Practice topic that has its formula's ID, if there is one. */
export function PracticeCard(): ReactElement | null {
  const { form, solution } = useDeferredCalculatorValues();
  const topic = solution && CALCULATION_TOPICS.find(({ id }) => id === form.formulaId);
  return topic ? (
    <Card padding="rows">
      <PracticeLink topic={topic} />
    </Card>
  ) : null;
}
