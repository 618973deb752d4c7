import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SliderRange } from '../../types/simulation';
import { useDraftValues, type DraftSource } from '../hooks/useDraft';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export interface SliderMark {
  value: number;
  color: ColorName;
}

interface SliderMarksProps<Values> {
  draft: DraftSource<Values>;
  range: SliderRange;
  selectMarks(values: Values): SliderMark[];
}

/** The ticks on a slider's track. They follow the drag of any control. */
export function SliderMarks<Values>({
  draft,
  range: { min, max },
  selectMarks,
}: SliderMarksProps<Values>): ReactElement[] {
  const { colors } = useTheme();
  const marks = selectMarks(useDraftValues(draft, values => JSON.stringify(selectMarks(values))));
  return marks.map(({ value, color }) => {
    const left = `${(100 * (value - min)) / (max - min)}%` as const;
    return <View key={color} style={[styles.tick, { left, backgroundColor: colors[color] }]} />;
  });
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', width: 2, height: 16, marginLeft: -1, borderRadius: 1 },
});
