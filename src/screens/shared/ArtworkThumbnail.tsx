import { memo, type ComponentProps, type ReactElement } from 'react';
import { getBuiltInMedium } from '../../store/builtInMedia';
import type { Artwork } from '../../types/lesson';
import { buildArtworkScene } from '../../utils/lessons/artworkScenes';
import { SceneThumbnail } from '../../component/canvas/SceneThumbnail';

interface ArtworkThumbnailProps extends Omit<ComponentProps<typeof SceneThumbnail>, 'buildScene'> {
  artwork: Artwork;
}

export const ROW_THUMBNAIL_SIZE = { width: 64, height: 52 };

export const ArtworkThumbnail = memo(function ArtworkThumbnail({
  artwork,
  ...frameProps
}: ArtworkThumbnailProps): ReactElement {
  return (
    <SceneThumbnail
      {...frameProps}
      buildScene={viewport => buildArtworkScene(artwork, getBuiltInMedium, viewport)}
    />
  );
});
