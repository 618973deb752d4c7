import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '../../component/layout/EmptyState';
import type { IllustrationId } from '../../types/lesson';
import { ArtworkThumbnail } from './ArtworkThumbnail';

const DRAWING_SIZE = { width: 176, height: 120 };

interface EmptyListProps extends Omit<ComponentProps<typeof EmptyState>, 'drawing'> {
  illustrationId: IllustrationId;
}

export function EmptyList({ illustrationId, ...stateProps }: EmptyListProps): ReactElement {
  return (
    <EmptyState
      drawing={
        <ArtworkThumbnail artwork={{ kind: 'illustration', illustrationId }} {...DRAWING_SIZE} />
      }
      {...stateProps}
    />
  );
}
