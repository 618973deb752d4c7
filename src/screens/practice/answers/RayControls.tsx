import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../component/controls/SegmentedControl';
import { useDraftSelector, type Draft } from '../../../component/hooks/useDraft';
import type { RayProblem } from '../../../types/practice';
import type { Answer } from '../../../types/practiceRound';
import { getDrawnRay } from '../../../utils/practice/drawing/drawings';
import {
  computeNormalAngle,
  isReflected,
  mirrorRay,
} from '../../../utils/practice/drawing/rayAngles';
import { AnswerSlider } from './AnswerSlider';

const ANGLE_RANGE = { min: 0, max: 89, step: 1 };
const PATH_OPTIONS = [
  { value: 'refracted', label: 'Refracted' },
  { value: 'reflected', label: 'Reflected' },
] as const;

type RayPath = (typeof PATH_OPTIONS)[number]['value'];

function createAnswer(path: RayPath, angleDeg: number): Answer {
  return { rayDeg: path === 'reflected' ? mirrorRay(angleDeg) : angleDeg };
}

interface RayControlsProps {
  problem: RayProblem;
  draft: Draft<Answer>;
}

export function RayControls({ problem, draft }: RayControlsProps): ReactElement {
  const path = useDraftSelector(draft, answer =>
    isReflected(getDrawnRay(problem, answer)) ? 'reflected' : 'refracted',
  );

  function selectAngle(answer: Answer): number {
    return Math.abs(computeNormalAngle(getDrawnRay(problem, answer)));
  }

  return (
    <>
      <SegmentedControl
        label="What happens to the ray"
        options={PATH_OPTIONS}
        value={path}
        onChange={newPath =>
          draft.commitChanges(createAnswer(newPath, selectAngle(draft.committedValues)))
        }
      />
      <AnswerSlider
        label="Angle to the normal"
        unit="°"
        range={ANGLE_RANGE}
        selectValue={selectAngle}
        draft={draft}
        testID="practice-ray-angle"
        createAnswer={newAngleDeg => createAnswer(path, newAngleDeg)}
      />
    </>
  );
}
