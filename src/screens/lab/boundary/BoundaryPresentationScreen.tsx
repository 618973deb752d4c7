import type { ReactElement } from 'react';
import type { CanvasButton } from '../../../component/canvas/Canvas';
import { PresentationLayout } from '../../../component/layout/PresentationLayout';
import { PresentationSlider } from '../../../component/layout/PresentationSlider';
import { useAppDispatch } from '../../../store/hooks';
import { boundaryOptionsChanged } from '../../../store/inputs/boundarySlice';
import type { RootScreenProps } from '../../shared/useAppNavigation';
import { BoundaryCanvas } from './BoundaryCanvas';
import { useBoundaryDraft, type BoundaryDraftProps } from './useBoundaryDraft';
import { useIncidenceSlider } from './useIncidenceSlider';

function IncidenceSlider({ draft }: BoundaryDraftProps): ReactElement {
  return <PresentationSlider {...useIncidenceSlider(draft)} />;
}

export function BoundaryPresentationScreen({
  navigation,
}: RootScreenProps<'BoundaryPresentation'>): ReactElement {
  const dispatch = useAppDispatch();
  const draft = useBoundaryDraft();
  const { hideAnswers } = draft.committedValues.options;
  const answersButton: CanvasButton = {
    icon: 'eye-off-outline',
    label: 'Hide answers',
    isChecked: hideAnswers,
    onPress: () => dispatch(boundaryOptionsChanged({ hideAnswers: !hideAnswers })),
  };
  return (
    <PresentationLayout
      canvas={<BoundaryCanvas draft={draft} variant="presentation" buttons={[answersButton]} />}
      slider={<IncidenceSlider draft={draft} />}
      onOpenSetups={() => navigation.navigate('SavedSetups')}
      onClose={navigation.goBack}
    />
  );
}
