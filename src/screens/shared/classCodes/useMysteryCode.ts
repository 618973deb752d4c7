import { useMemo } from 'react';
import { getBuiltInMaterials } from '../../../store/builtInMedia';
import type { Medium } from '../../../types/material';
import { encodeClassCode } from '../../../utils/practice/classCodes/classCode';
import { createMysterySeed } from '../../../utils/practice/classCodes/mysterySeed';
import { useDependencies } from '../DependenciesContext';

/** Returns one of the class codes of `medium`, picked at random. */
export function useMysteryCode(medium: Medium): string {
  const { generateRandom } = useDependencies();
  return useMemo(() => {
    const seed = createMysterySeed(medium, getBuiltInMaterials(), generateRandom());
    return encodeClassCode({ kind: 'mystery', seed });
  }, [medium, generateRandom]);
}
