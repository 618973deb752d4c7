import type { ReactElement } from 'react';
import type { Medium } from '../../types/material';
import { ClassCodeButton } from '../shared/classCodes/ClassCodeButton';
import { useMysteryCode } from '../shared/classCodes/useMysteryCode';

export function MysteryCodeButton({ medium }: { medium: Medium }): ReactElement {
  return <ClassCodeButton code={useMysteryCode(medium)} subject="this mystery material" />;
}
