import { useWindowDimensions } from 'react-native';
import { clampValue } from '../../utils/math/rounding';

/** The header, the footer and a margin. A drawing must fit between them. */
const BARS_HEIGHT = 128;

interface DiagramHeights {
  /** The picture under a question's text. */
  question: number;
  /** The canvas on which a ray or an image is drawn. */
  drawing: number;
}

export function useDiagramHeights(): DiagramHeights {
  const { height } = useWindowDimensions();
  return {
    question: clampValue(Math.round(height * 0.4) - 120, 176, 400),
    drawing: Math.min(clampValue(Math.round(height * 0.4), 230, 480), height - BARS_HEIGHT),
  };
}
