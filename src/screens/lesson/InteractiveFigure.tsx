import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from '../../component/controls/Slider';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import { getBuiltInMedium } from '../../store/builtInMedia';
import type { LessonFigure } from '../../types/lessonFigure';
import { preventUnitBreaks } from '../../utils/text/text';
import { formatFixed } from '../../utils/text/formatting';
import { countDecimals } from '../../utils/math/rounding';
import { expandUnits } from '../../utils/text/speech';
import { LessonDrawingView } from './LessonDrawingView';

/** A drawing, its slider and its caption. The value is local, so a slide re-renders nothing else. */
export function InteractiveFigure({ figure }: { figure: LessonFigure }): ReactElement {
  const { slider } = figure;
  const { isShort } = useWindowLayout();
  const [selectedValue, setSelectedValue] = useState<number | null>(null);
  const value = selectedValue ?? slider.initialValue;
  const valueText = formatFixed(value, countDecimals(slider.step)) + slider.unit;
  const { drawing, caption } = figure.computeContent(value, getBuiltInMedium);
  useAnnouncement(selectedValue === null ? null : expandUnits(caption));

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
          onCommit={setSelectedValue}
        />
        <AppText color="textMuted" testID="figure-caption" style={styles.caption}>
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
