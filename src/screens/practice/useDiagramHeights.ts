import { useWindowDimensions } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { clampValue } from '../../utils/math/rounding';

interface DiagramHeights {
  /** The picture under a question's text. */
  question: number;
  /** The canvas on which a ray or an image is drawn. */
  drawing: number;
}

export function useDiagramHeights(): DiagramHeights {
  const { isTablet } = useWindowLayout();
  const { height } = useWindowDimensions();
  return {
    question: isTablet ? 300 : 190,
    drawing: clampValue(Math.round(height * 0.36), 230, 440),
  };
}
