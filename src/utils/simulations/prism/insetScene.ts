import type { Size, Viewport } from '../../../types/geometry';
import type { Scene, SceneRay } from '../../../types/scene';
import type { ExitedSpectralRay, PrismSpectrum } from '../../optics/prismSpectrum';
import { WHITE_LIGHT_COLOR } from '../../optics/spectrum';
import { tanDeg } from '../../math/angles';
import { layOutLabels, type LabelRequest } from '../../scene/labelLayout';
import { hasCoincidentColors } from './prismRays';

const MAGNIFICATIONS = [100, 50, 30, 20, 15, 10, 5, 3, 2];
/** A wider fan no longer looks like rays that leave in nearly one direction. */
const MAX_MAGNIFIED_SPREAD_DEG = 50;
const MIN_FAN_WIDTH_FRACTION = 0.85;

// These lengths are multiples of the label font size.
const PADDING_EM = 0.85;
const TITLE_CENTER_EM = 1.15;
const FAN_TOP_EM = 2.55;
const FAN_BOTTOM_MARGIN_EM = 1;
const WAVELENGTH_COLUMN_EM = 5.2;

function requestTitle(text: string, { labelFontSize: em }: Viewport): LabelRequest {
  const anchors = [{ x: em * PADDING_EM, y: em * TITLE_CENTER_EM, alignment: 'left' }] as const;
  return { id: 'title', text, tone: 'neutral', variant: 'name', anchors };
}

function computeFanSize({ width, height, labelFontSize: em }: Viewport): Size {
  return {
    width: Math.max(1, width - em * (PADDING_EM + WAVELENGTH_COLUMN_EM)),
    height: Math.max(1, height - em * (FAN_TOP_EM + FAN_BOTTOM_MARGIN_EM)),
  };
}

/** A fan of `angleDeg` that is too tall at its full width is shortened. */
function computeFanWidth(angleDeg: number, { width, height }: Size): number {
  return Math.min(width, height / (2 * tanDeg(angleDeg / 2)));
}

function chooseMagnification(spreadDeg: number, fanSize: Size): number {
  function fitsFan(magnification: number): boolean {
    const angleDeg = spreadDeg * magnification;
    return (
      angleDeg <= MAX_MAGNIFIED_SPREAD_DEG &&
      computeFanWidth(angleDeg, fanSize) >= fanSize.width * MIN_FAN_WIDTH_FRACTION
    );
  }
  return spreadDeg === 0 ? 1 : (MAGNIFICATIONS.find(fitsFan) ?? 1);
}

function createScene(rays: SceneRay[], requests: LabelRequest[], viewport: Viewport): Scene {
  const labels = layOutLabels(requests, { segments: rays, handle: null }, viewport);
  return { bodies: [], guides: [], arcs: [], rays, markers: [], labels, handle: null };
}

function buildReflectionScene(viewport: Viewport): Scene {
  const { width, height, labelFontSize: em } = viewport;
  const message = {
    id: 'message',
    tone: 'danger',
    anchors: [{ x: width / 2, y: (height + em * TITLE_CENTER_EM) / 2, alignment: 'center' }],
  } as const;
  const requests: LabelRequest[] = [
    requestTitle('No exit rays', viewport),
    // These share one anchor, so only the first that fits is shown.
    { ...message, text: 'Total internal reflection', variant: 'banner' },
    { ...message, text: 'Total internal reflection', variant: 'name' },
    { ...message, text: 'Totally reflected', variant: 'name' },
  ];
  return createScene([], requests, viewport);
}

function buildCoincidentScene(viewport: Viewport): Scene {
  const { width, height, labelFontSize: em } = viewport;
  const start = { x: em * PADDING_EM, y: (height + em * TITLE_CENTER_EM) / 2 };
  const end = { x: width - start.x, y: start.y };
  const beam = { id: 'inset', start, end, color: WHITE_LIGHT_COLOR, brightness: 1 };
  const title = requestTitle('Exit rays coincide', viewport);
  return createScene([{ ...beam, arrowDistance: (end.x - start.x) / 2 }], [title], viewport);
}

function buildFanScene(exitedRays: readonly ExitedSpectralRay[], viewport: Viewport): Scene {
  const em = viewport.labelFontSize;
  const deviationsDeg = exitedRays.map(ray => ray.deviationDeg);
  const spreadDeg = Math.max(...deviationsDeg) - Math.min(...deviationsDeg);
  const middleDeg = Math.min(...deviationsDeg) + spreadDeg / 2;
  const fanSize = computeFanSize(viewport);
  const magnification = chooseMagnification(spreadDeg, fanSize);
  const fanWidth = computeFanWidth(spreadDeg * magnification, fanSize);
  const endX = em * PADDING_EM + fanSize.width;
  const start = { x: endX - fanWidth, y: em * FAN_TOP_EM + fanSize.height / 2 };

  const rays: SceneRay[] = [];
  const labels: LabelRequest[] = [];
  for (const { line, deviationDeg } of exitedRays) {
    // A ray whose end stays on the same point is not rendered again during a drag.
    const y = start.y + Math.round(fanWidth * tanDeg((deviationDeg - middleDeg) * magnification));
    const id = `inset-${line.name}`;
    rays.push({ id, start, end: { x: endX, y }, color: line.color, brightness: 1, isThin: true });
    const anchors = [{ x: endX + em * 0.45, y, alignment: 'left' }] as const;
    labels.push({ id, text: `${line.wavelengthNm} nm`, tone: 'neutral', variant: 'name', anchors });
  }

  const titles =
    magnification === 1
      ? ['Exit rays, true angles', 'True angles']
      : [`Exit rays, magnified ×${magnification}`, `Magnified ×${magnification}`];
  const requests = [
    ...titles.map(title => requestTitle(title, viewport)),
    // The outermost rays are labelled first.
    ...labels.slice(-1),
    ...labels.slice(0, -1),
  ];
  return createScene(rays, requests, viewport);
}

/** Draws the exit rays with the angles between them magnified. `viewport` has the inset's size. */
export function buildInsetScene(spectrum: PrismSpectrum, viewport: Viewport): Scene {
  if (spectrum.exitedRays.length === 0) {
    return buildReflectionScene(viewport);
  }
  return hasCoincidentColors(spectrum)
    ? buildCoincidentScene(viewport)
    : buildFanScene(spectrum.exitedRays, viewport);
}
