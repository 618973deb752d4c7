import type { ReactElement } from 'react';
import { Notice } from '../../../component/text/Notice';
import { getSolvedIndex } from '../../../utils/formulas/solveFormula';
import { useCalculatorValues } from '../CalculatorProvider';
import { NearestMaterials } from './NearestMaterials';
import { useSolutionAlerts } from './useSolutionAlerts';

/** Explains a special result, or names the materials that have a solved index. */
export function SolutionRemark(): ReactElement | null {
  const { form, solution } = useCalculatorValues();
  useSolutionAlerts();
  if (solution === null) {
    return null;
  }
  if (solution.remark !== undefined) {
    return <Notice {...solution.remark} />;
  }
  const solvedIndex = getSolvedIndex(form, solution);
  return solvedIndex === undefined ? null : <NearestMaterials refractiveIndex={solvedIndex} />;
}
