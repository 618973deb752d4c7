import type { ReactElement } from 'react';
import { Notice } from '../../../component/text/Notice';
import { getSolvedIndex } from '../../../utils/formulas/solveFormula';
import { useDeferredCalculatorValues } from '../CalculatorProvider';
import { NearestMaterials } from './NearestMaterials';
import { useSolutionAlerts } from './useSolutionAlerts';

/** Explains a special result, or names the materials that have a solved index. */
export function SolutionNoticeCard(): ReactElement | null {
  const { form, solution } = useDeferredCalculatorValues();
  useSolutionAlerts();
  if (solution === null) {
    return null;
  }
  if (solution.notice !== undefined) {
    return <Notice {...solution.notice} />;
  }
  const solvedIndex = getSolvedIndex(form, solution);
  return solvedIndex === undefined ? null : <NearestMaterials refractiveIndex={solvedIndex} />;
}
