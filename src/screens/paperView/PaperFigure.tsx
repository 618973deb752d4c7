import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Canvas } from '../../component/canvas/Canvas';
import { BuiltScene } from '../../component/canvas/Figure';
import { CANVAS_PALETTES } from '../../component/canvas/palettes';
import { useMeasuredSize } from '../../component/hooks/useMeasuredSize';
import { AppText } from '../../component/text/AppText';
import { RADII, SPACING } from '../../component/theme/tokens';
import type { PaperContent } from './paperContent';

/** The limits of the figure's width divided by its height. */
const MIN_ASPECT_RATIO = 0.9;
const MAX_ASPECT_RATIO = 1.6;

interface PaperFigureProps {
  content: PaperContent;
  hasFrame: boolean;
}

/** A drawing in ink with its givens under it, centered in the available space. */
export function PaperFigure({ content, hasFrame }: PaperFigureProps): ReactElement {
  const [area, handleLayout] = useMeasuredSize();
  const limits = area && {
    maxWidth: area.height * MAX_ASPECT_RATIO,
    maxHeight: area.width / MIN_ASPECT_RATIO,
  };
  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={[styles.figure, limits, hasFrame && styles.frame]}>
        <Canvas
          description={content.description}
          palette="paper"
          isRounded={false}
          testID="paper-canvas"
        >
          <BuiltScene buildScene={content.buildScene} />
        </Canvas>
        {content.givens.length > 0 && (
          <View testID="paper-givens" style={styles.givens}>
            {content.givens.map(text => (
              <AppText key={text} variant="footnote" allowFontScaling={false} style={styles.ink}>
                {text}
              </AppText>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: SPACING.md },
  figure: {
    flex: 1,
    width: '100%',
    overflow: 'hidden',
    backgroundColor: CANVAS_PALETTES.paper.background,
  },
  frame: { borderRadius: RADII.canvas, borderWidth: 1, borderColor: CANVAS_PALETTES.paper.border },
  givens: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    padding: SPACING.sm,
  },
  ink: { color: CANVAS_PALETTES.paper.neutral },
});
