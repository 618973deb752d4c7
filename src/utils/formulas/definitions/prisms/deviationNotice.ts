import type { SolutionNotice } from '../../../../types/solution';

const LOW_INDEX_NOTICE: SolutionNotice = {
  tone: 'info',
  title: 'Bent towards the apex',
  message: 'The prism has a lower index than its surroundings, so the deviation is negative.',
};

export function findDeviationNotice(deviationDeg: number): SolutionNotice | undefined {
  return deviationDeg < 0 ? LOW_INDEX_NOTICE : undefined;
}
