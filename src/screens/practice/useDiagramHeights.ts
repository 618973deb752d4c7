import { useWindowDimensions } from 'react-native';
import { clampValue } from '../../utils/math/rounding';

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
    drawing: clampValue(Math.round(height * 0.36), 230, 440),
  };
}
