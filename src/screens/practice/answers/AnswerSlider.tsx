import type { ReactElement } from 'react';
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
  draft: Draft<Answer>;
  testID: string;
  selectValue(answer: Answer): number;
  createAnswer(value: number): Answer;
}

export function AnswerSlider({
  unit,
  draft,
  createAnswer,
  ...sliderProps
}: AnswerSliderProps): ReactElement {
  return (
    <SliderField
      {...sliderProps}
      unit={unit.trim()}
      draft={draft}
      formatValue={value => formatDecimal(value, 0, 1) + unit}
      rule={createRangeRule(sliderProps.label, sliderProps.range, unit)}
      onPreview={newValue => draft.previewChanges(createAnswer(newValue))}
      onCommit={newValue => draft.commitChanges(createAnswer(newValue))}
    />
  );
}
