import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import { Slider } from '../../component/controls/Slider';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useDraft, useDraftValues } from '../../component/hooks/useDraft';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import { getLessonFigure } from '../../utils/lessons/figures/lessonFigures';
import { clampValue, countDecimals } from '../../utils/math/rounding';
import { formatFixed } from '../../utils/text/formatting';
import { expandUnits } from '../../utils/text/speech';
import { preventUnitBreaks } from '../../utils/text/text';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { LessonDrawingView } from './LessonDrawingView';

function replaceValue(_: number, newValue: number): number {
  return newValue;
}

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

  function formatValue(sliderValue: number): string {
    return formatFixed(sliderValue, countDecimals(slider.step)) + slider.unit;
  }

  return (
    <View testID="lesson-figure" style={[styles.figure, isShort && styles.row]}>
      <View style={isShort && styles.drawingColumn}>
        <LessonDrawingView drawing={drawing} />
      </View>
      <View style={[styles.controls, isShort && styles.controlsColumn]}>
        <View aria-hidden style={styles.sliderHeader}>
          <AppText variant="bodyMedium" style={styles.sliderLabel}>
            {slider.label}
          </AppText>
          <AppText variant="number" color="accentText">
            {formatValue(value)}
          </AppText>
        </View>
        <Slider
          label={slider.label}
          draft={draft}
          selectValue={draftValue => draftValue}
          formatValue={formatValue}
          range={slider}
          testID="figure-slider"
          onPreview={draft.previewChanges}
          onCommit={draft.commitChanges}
        />
        <AppText
          color="textMuted"
          aria-label={expandUnits(caption)}
          testID="figure-caption"
          style={styles.caption}
        >
          {preventUnitBreaks(caption)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  drawingColumn: { flex: 3 },
  controlsColumn: { flex: 2 },
  controls: { paddingHorizontal: SPACING.sm },
  sliderHeader: { flexDirection: 'row', gap: SPACING.md },
  sliderLabel: { flex: 1 },
  caption: { fontVariant: ['tabular-nums'] },
});
