import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import { Slider } from '../../component/controls/Slider';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import { getBuiltInMedium } from '../../store/builtInMedia';
import { getLessonFigure } from '../../utils/lessons/figures/lessonFigures';
import { clampValue, countDecimals } from '../../utils/math/rounding';
import { formatFixed } from '../../utils/text/formatting';
import { expandUnits } from '../../utils/text/speech';
import { preventUnitBreaks } from '../../utils/text/text';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { LessonDrawingView } from './LessonDrawingView';

/** A drawing, its slider and its caption. A slide re-renders nothing else until its release. */
export function InteractiveFigure({ figureId }: { figureId: string }): ReactElement {
  const navigation = useNavigation<RootScreenProps<'Lesson'>['navigation']>();
  const { figureValues } = useRoute<RootScreenProps<'Lesson'>['route']>().params;
  const { isShort } = useWindowLayout();
  const { slider, computeContent } = getLessonFigure(figureId);
  const [selectedValue, setSelectedValue] = useState<number | null>(null);
  const initialValue = figureValues?.[figureId] ?? slider.initialValue;
  const value = selectedValue ?? clampValue(initialValue, slider.min, slider.max);
  const valueText = formatFixed(value, countDecimals(slider.step)) + slider.unit;
  const { drawing, caption } = computeContent(value, getBuiltInMedium);
  useAnnouncement(selectedValue === null ? null : expandUnits(caption));

  function commitValue(newValue: number): void {
    setSelectedValue(newValue);
    navigation.setParams({ figureValues: { ...figureValues, [figureId]: newValue } });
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
            {valueText}
          </AppText>
        </View>
        <Slider
          label={slider.label}
          value={value}
          valueText={valueText}
          range={slider}
          testID="figure-slider"
          onPreview={setSelectedValue}
          onCommit={commitValue}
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
