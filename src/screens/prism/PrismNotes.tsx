import type { ReactElement } from 'react';
import { Notice } from '../../component/text/Notice';
import { createPrismNotes } from '../../utils/simulations/prism/prismNotes';
import type { PrismDraftProps } from './usePrismDraft';
import { useTracedPrism } from './useTracedPrism';

export function PrismNotes({ draft }: PrismDraftProps): ReactElement[] {
  const { inputs, spectrum } = useTracedPrism(draft);
  return createPrismNotes(inputs, spectrum).map(({ id, tone, message }) => (
    <Notice key={id} tone={tone} message={message} />
  ));
}
