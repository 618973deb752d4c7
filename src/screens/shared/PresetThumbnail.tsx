import { memo, type ComponentProps, type ReactElement } from 'react';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { getBuiltInMedium } from '../../store/builtInMedia';
import type { SimulationPreset } from '../../types/lesson';
import { resolvePreset } from '../../utils/lessons/resolvePreset';

interface PresetThumbnailProps extends Omit<ComponentProps<typeof Thumbnail>, 'simulation'> {
  preset: SimulationPreset;
}

export const ROW_THUMBNAIL_SIZE = { width: 64, height: 52 };

export const PresetThumbnail = memo(function PresetThumbnail({
  preset,
  ...thumbnailProps
}: PresetThumbnailProps): ReactElement {
  return <Thumbnail simulation={resolvePreset(preset, getBuiltInMedium)} {...thumbnailProps} />;
});
