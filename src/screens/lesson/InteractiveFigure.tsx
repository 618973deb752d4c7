import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import { SliderField } from '../../component/controls/SliderField';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useDraft, useDraftValues, type Draft } from '../../component/hooks/useDraft';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import type { LessonFigure } from '../../types/lessonFigure';
import { createRangeRule } from '../../utils/forms/numberRules';
import { getLessonFigure } from '../../utils/lessons/figures/lessonFigures';
import { clampValue, countDecimals } from '../../utils/math/rounding';
import { formatDecimal } from '../../utils/text/formatting';
import { expandUnits } from '../../utils/text/speech';
import { preventUnitBreaks } from '../../utils/text/text';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { LessonDrawingView } from './LessonDrawingView';

function replaceValue(_: number, newValue: number): number {
  return newValue;
}

interface FigureSliderProps {
  slider: LessonFigure['slider'];
  draft: Draft<number, number>;
}

const FigureSlider = memo(function FigureSlider({
  slider,
  draft,
}: FigureSliderProps): ReactElement {
  const { label, unit, step } = slider;
  return (
    <SliderField
      label={label}
      unit={unit.trim()}
      range={slider}
      rule={createRangeRule('The value', slider, unit)}
      draft={draft}
      selectValue={value => value}
      formatValue={value => formatDecimal(value, countDecimals(step), 3) + unit}
      testID="figure"
      onPreview={draft.previewChanges}
      onCommit={draft.commitChanges}
    />
  );
});

/** A drawing, its slider and its caption. A slide re-renders nothing else until its release. */
export function InteractiveFigure({ figureId }: { figureId: string }): ReactElement {
  const navigation = useNavigation<RootScreenProps<'Lesson'>['navigation']>();
  const { figureValues } = useRoute<RootScreenProps<'Lesson'>['route']>().params;
  const { isShort } = useWindowLayout();
  const { slider, computeContent } = useMemo(() => getLessonFigure(figureId), [figureId]);
  const committedValue = clampValue(
    figureValues?.[figureId] ?? slider.initialValue,
    slider.min,
    slider.max,
  );
  const [initialValue] = useState(committedValue);
  const draft = useDraft(
    committedValue,
    newValue => navigation.setParams({ figureValues: { ...figureValues, [figureId]: newValue } }),
    replaceValue,
  );
  const value = useDraftValues(draft);
  const { drawing, caption } = computeContent(value);
  useAnnouncement(value === initialValue ? null : expandUnits(caption));

  return (
    <View testID="lesson-figure" style={[styles.figure, isShort && styles.row]}>
      <View style={isShort && styles.drawingColumn}>
        <LessonDrawingView drawing={drawing} />
      </View>
      <View style={isShort && styles.controlsColumn}>
        <FigureSlider slider={slider} draft={draft} />
        <AppText color="textMuted" aria-label={expandUnits(caption)} style={styles.caption}>
          {preventUnitBreaks(caption)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { rowGap: SPACING.xs, columnGap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  drawingColumn: { flex: 3 },
  controlsColumn: { flex: 2 },
  caption: { paddingHorizontal: SPACING.xs },
});
