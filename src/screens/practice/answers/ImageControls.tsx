import { useMemo, type ReactElement } from 'react';
import { SegmentedControl } from '../../../component/controls/SegmentedControl';
import { useDraftValues, type Draft } from '../../../component/hooks/useDraft';
import type { ImageProblem } from '../../../types/practice';
import type { Answer } from '../../../types/practiceRound';
import { getDrawnImage } from '../../../utils/practice/drawing/drawings';
import { createDistanceRange, HEIGHT_RANGE } from '../../../utils/practice/drawing/imageLayout';
import { AnswerSlider } from './AnswerSlider';

// Each value is the sign of the distance or of the height.
const SIDE_OPTIONS = [
  { value: -1, label: 'Object’s side' },
  { value: 1, label: 'Beyond the lens' },
];
const ORIENTATION_OPTIONS = [
  { value: 1, label: 'Upright' },
  { value: -1, label: 'Inverted' },
];

interface ImageControlsProps {
  problem: ImageProblem;
  draft: Draft<Answer>;
}

function createAnswer(distanceCm: number, heightCm: number): Answer {
  return { image: { distanceCm, heightCm } };
}

export function ImageControls({ problem, draft }: ImageControlsProps): ReactElement {
  function selectSigns(answer: Answer): string {
    const image = getDrawnImage(problem, answer);
    return [image.distanceCm, image.heightCm].map(Math.sign).join();
  }

  const { distanceCm, heightCm } = getDrawnImage(problem, useDraftValues(draft, selectSigns));
  const distanceRange = useMemo(() => createDistanceRange(problem), [problem]);
  return (
    <>
      <SegmentedControl
        label="Side of the lens"
        options={SIDE_OPTIONS}
        value={Math.sign(distanceCm)}
        onChange={sign => draft.commitChanges(createAnswer(sign * Math.abs(distanceCm), heightCm))}
      />
      <AnswerSlider
        label="Distance from the lens"
        unit=" cm"
        range={distanceRange}
        selectValue={answer => Math.abs(getDrawnImage(problem, answer).distanceCm)}
        draft={draft}
        testID="practice-image-distance"
        createAnswer={lengthCm => createAnswer(Math.sign(distanceCm) * lengthCm, heightCm)}
      />
      <SegmentedControl
        label="Which way up"
        options={ORIENTATION_OPTIONS}
        value={Math.sign(heightCm)}
        onChange={sign => draft.commitChanges(createAnswer(distanceCm, sign * Math.abs(heightCm)))}
      />
      <AnswerSlider
        label="Height"
        unit=" cm"
        range={HEIGHT_RANGE}
        selectValue={answer => Math.abs(getDrawnImage(problem, answer).heightCm)}
        draft={draft}
        testID="practice-image-height"
        createAnswer={lengthCm => createAnswer(distanceCm, Math.sign(heightCm) * lengthCm)}
      />
    </>
  );
}
