import { memo, useId, useMemo, type ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import type { SceneBand } from '../../types/scene';
import { sliceBand, type BandSlice, type GradientAxis } from '../../utils/scene/bandSlices';
import { MemoPath } from './MemoPath';
import type { DrawingProps } from './palettes';

const FLAT_OPACITY = 0.12;
/** A stroke of this width fills the antialiasing seam between two slices. */
const SEAM_WIDTH = 0.3;

function renderSlice(key: string, path: string, paint: string, opacity: number): ReactElement {
  return (
    <MemoPath
      key={key}
      d={path}
      fill={paint}
      fillOpacity={opacity}
      stroke={paint}
      strokeOpacity={opacity}
      strokeWidth={SEAM_WIDTH * opacity}
    />
  );
}

type GradientSliceProps = Omit<BandSlice, 'axis'> & GradientAxis & { opacity: number };

const GradientSlice = memo(function GradientSlice({
  path,
  color,
  endColor,
  opacity,
  ...axis
}: GradientSliceProps): ReactElement {
  const id = useId();
  const stops = useMemo(
    () =>
      [color, endColor].map((stop, index) => <Stop key={index} offset={index} stopColor={stop} />),
    [color, endColor],
  );
  return (
    <>
      <Defs>
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" {...axis}>
          {stops}
        </LinearGradient>
      </Defs>
      {renderSlice(id, path, `url(#${id})`, opacity)}
    </>
  );
});

export function renderBand(band: SceneBand, { palette }: DrawingProps): ReactElement[] {
  return sliceBand(band.edges).map(({ axis, ...slice }, index) => {
    const key = `${band.id}-${index}`;
    if (palette.isFlat) {
      return renderSlice(key, slice.path, palette.neutral, FLAT_OPACITY * band.brightness);
    }
    return axis === null ? (
      renderSlice(key, slice.path, slice.color, band.brightness)
    ) : (
      <GradientSlice key={key} {...slice} {...axis} opacity={band.brightness} />
    );
  });
}
