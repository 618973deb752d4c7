import type { ReactElement } from 'react';
import { PresentationLayout } from '../../component/layout/PresentationLayout';
import { PresentationSlider } from '../../component/layout/PresentationSlider';
import { PresentationValues } from '../../component/layout/PresentationValues';
import { createDeviationReadout } from '../../utils/simulations/prism/prismReadout';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { PrismCanvas } from './PrismCanvas';
import { useEntrySlider } from './useEntrySlider';
import { usePrismAnnouncement } from './usePrismAnnouncement';
import { usePrismDraft, type PrismDraftProps } from './usePrismDraft';
import { useTracedPrism } from './useTracedPrism';

function EntrySlider({ draft }: PrismDraftProps): ReactElement {
  return <PresentationSlider {...useEntrySlider(draft)} />;
}

function Deviations({ draft }: PrismDraftProps): ReactElement {
  const { spectrum, precision } = useTracedPrism(draft);
  const rays = [spectrum.red, spectrum.violet];
  return <PresentationValues readouts={rays.map(ray => createDeviationReadout(ray, precision))} />;
}

export function PrismPresentationScreen({
  navigation,
}: RootScreenProps<'PrismPresentation'>): ReactElement {
  const draft = usePrismDraft();
  usePrismAnnouncement(draft.committedValues);
  return (
    <PresentationLayout
      canvas={<PrismCanvas draft={draft} variant="presentation" />}
      values={<Deviations draft={draft} />}
      slider={<EntrySlider draft={draft} />}
      onOpenSetups={() => navigation.navigate('SavedSetups')}
      onClose={navigation.goBack}
    />
  );
}
