import { useMemo, type ReactElement } from 'react';
import { SliderField } from '../../../component/controls/SliderField';
import type { Draft } from '../../../component/hooks/useDraft';
import type { Answer } from '../../../types/practiceRound';
import type { SliderRange } from '../../../types/simulation';
import { createRangeRule } from '../../../utils/forms/numberRules';
import { formatDecimal } from '../../../utils/text/formatting';

interface AnswerSliderProps {
  label: string;
  /** Follows the number directly: "°", " cm". */
  unit: string;
  range: SliderRange;
  value: number;
  draft: Draft<Answer>;
  testID: string;
  createAnswer(value: number): Answer;
}

export function AnswerSlider({
  unit,
  draft,
  createAnswer,
  ...sliderProps
}: AnswerSliderProps): ReactElement {
  const { label, range, value } = sliderProps;
  const rule = useMemo(() => createRangeRule(label, range, unit), [label, range, unit]);
  return (
    <SliderField
      {...sliderProps}
      unit={unit.trim()}
      valueText={formatDecimal(value, 0, 1) + unit}
      rule={rule}
      onPreview={newValue => draft.previewChanges(createAnswer(newValue))}
      onCommit={newValue => draft.commitChanges(createAnswer(newValue))}
    />
  );
}
