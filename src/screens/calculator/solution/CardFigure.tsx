import type { ReactElement } from 'react';
import { Figure } from '../../../component/canvas/Figure';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Divider } from '../../../component/layout/Divider';
import type { SceneDrawing } from '../../../types/lessonFigure';

const HEIGHTS = { phone: 196, tablet: 340 };

/** The diagram at the top of a card. */
export function CardFigure({ diagram }: { diagram: SceneDrawing }): ReactElement {
  const { isTablet } = useWindowLayout();
  return (
    <>
      <Figure diagram={diagram} height={HEIGHTS[isTablet ? 'tablet' : 'phone']} isRounded={false} />
      <Divider />
    </>
  );
}
