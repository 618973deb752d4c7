import { useMemo, type ReactElement } from 'react';
import { getBuiltInMaterials } from '../../store/builtInMedia';
import type { Medium } from '../../types/material';
import { encodeClassCode } from '../../utils/practice/classCodes/classCode';
import { createMysterySeed } from '../../utils/practice/classCodes/mysterySeed';
import { ClassCodeButton } from '../shared/classCodes/ClassCodeButton';
import { useDependencies } from '../shared/DependenciesContext';

/** Shows one of the class codes of `medium`, picked at random. */
export function MysteryCodeButton({ medium }: { medium: Medium }): ReactElement {
  const { generateRandom } = useDependencies();
  const code = useMemo(() => {
    const seed = createMysterySeed(medium, getBuiltInMaterials(), generateRandom());
    return encodeClassCode({ kind: 'mystery', seed });
  }, [medium, generateRandom]);
  return <ClassCodeButton code={code} subject="this mystery material" />;
}
