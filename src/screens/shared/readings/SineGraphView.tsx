import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../../component/hooks/useMeasuredSize';
import type { Analysis } from '../../../utils/practical/analyzeReadings';
import { describeSineGraph } from '../../../utils/practical/sineGraph';
import { SineGraphPlot } from './SineGraphPlot';

interface SineGraphViewProps {
  analysis: Analysis;
  height: number;
}

/** The graph of the sines. It is redrawn after the frame of the keystroke that changed it. */
export function SineGraphView({ analysis, height }: SineGraphViewProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const deferredAnalysis = useDeferredValue(analysis);
  return (
    <View
      accessible
      role="img"
      aria-label={describeSineGraph(analysis)}
      onLayout={handleLayout}
      style={{ height }}
    >
      <View style={styles.plot}>
        {size !== null && <SineGraphPlot analysis={deferredAnalysis} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
