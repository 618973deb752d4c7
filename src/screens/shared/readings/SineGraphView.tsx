import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../../component/hooks/useMeasuredSize';
import type { Analysis } from '../../../utils/practical/analyzeReadings';
import { describeSineGraph } from '../../../utils/practical/sineGraph';
import { SineGraphPlot } from './SineGraphPlot';

interface SineGraphViewProps {
  analysis: Analysis;
  height: number;
}

export function SineGraphView({ analysis, height }: SineGraphViewProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View
      accessible
      role="img"
      aria-label={describeSineGraph(analysis)}
      onLayout={handleLayout}
      style={{ height }}
    >
      <View style={styles.plot}>
        {size !== null && <SineGraphPlot analysis={analysis} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
