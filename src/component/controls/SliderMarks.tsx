import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SliderRange } from '../../types/simulation';
import { useDraftValues, type DraftSource } from '../hooks/useDraft';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export interface SliderMark {
  value: number;
  color: ColorName;
}

const Tick = memo(function Tick(props: { percent: number; color: ColorName }): ReactElement {
  const backgroundColor = useTheme().colors[props.color];
  return <View style={[styles.tick, { left: `${props.percent}%`, backgroundColor }]} />;
});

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
  return selectMarks(useDraftValues(draft)).map(({ value, color }) => (
    <Tick key={color} percent={(100 * (value - min)) / (max - min)} color={color} />
  ));
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', width: 2, height: 16, marginLeft: -1, borderRadius: 1 },
});
