import type { Point, Viewport } from '../../../types/geometry';
import type { MediumTint, ScenePart } from '../../../types/scene';
import { UP_DEG } from '../../math/angles';
import { createChords } from '../../math/chords';
import { movePoint } from '../../math/vectors';
import { createBody } from '../../scene/bodies';
import { composeScene } from '../../scene/composeScene';
import { createLabelAround, createNameLabel } from '../../scene/labels';
import { createArcPath, createPolylinePath, formatPoint } from '../../scene/paths';
import { createLensPart, GLASS_TINT } from '../images/axisParts';
import { formatLensPower } from '../images/lensFormatting';
import { CORNEA_OFFSET, type EyeLayout } from './eyeLayout';
import type { EyeModel } from './eyeModel';

// Lengths are multiples of the eyeball's radius, from its center.
/** Where the lower edge of the cornea meets the eyeball. */
const CORNEA_EDGE: Point = { x: -0.8, y: 0.6 };
const PUPIL_RADIUS = 0.37;
const EYE_LENS_RADIUS = 0.48;
const SPECTACLE_RADIUS = 0.78;
const CONTACT_LENS_THICKNESS = 0.08;

const RETINA_HALF_ANGLE_DEG = 62;
const EYEBALL_TINT: MediumTint = { category: 'Liquid', refractiveIndex: 1.34 };
const EYE_LENS_TINT: MediumTint = { category: 'Liquid', refractiveIndex: 2 };

function locateInEye({ center, radius }: EyeLayout, x: number, y: number): Point {
  return movePoint(center, { x, y }, radius);
}

/** Returns the path command from one edge of the cornea to the other, through `apexX`. */
function createCorneaCurve(layout: EyeLayout, apexX: number, endSide: 1 | -1): string {
  const controlX = (4 * apexX - CORNEA_EDGE.x) / 3;
  const points = [
    locateInEye(layout, controlX, -endSide * 0.36),
    locateInEye(layout, controlX, endSide * 0.36),
    locateInEye(layout, CORNEA_EDGE.x, endSide * CORNEA_EDGE.y),
  ];
  return `C${points.map(formatPoint).join(' ')}`;
}

function formatCorneaEdge(layout: EyeLayout, side: 1 | -1): string {
  return formatPoint(locateInEye(layout, CORNEA_EDGE.x, side * CORNEA_EDGE.y));
}

/** Draws the eye in section. Its lens is fatter as it accommodates. */
export function createEyeball(
  { accommodationD }: EyeModel,
  layout: EyeLayout,
  viewport: Viewport,
): ScenePart {
  const { center, radius, eyeLensX } = layout;
  const outline = [
    `M${formatCorneaEdge(layout, -1)}`,
    `A${radius} ${radius} 0 1 1 ${formatCorneaEdge(layout, 1)}`,
    `${createCorneaCurve(layout, CORNEA_OFFSET, -1)}Z`,
  ].join('');
  const irisPath = [-1, 1]
    .map(side =>
      [CORNEA_EDGE.y, PUPIL_RADIUS].map(y => locateInEye(layout, CORNEA_EDGE.x, side * y)),
    )
    .map(createPolylinePath)
    .join('');
  const retina = {
    center,
    radius,
    startDeg: -RETINA_HALF_ANGLE_DEG,
    sweepDeg: 2 * RETINA_HALF_ANGLE_DEG,
  };
  const bulge = 2.2 + 2.4 * Math.tanh(accommodationD / 4);
  const strokeWidth = viewport.rayWidth * 1.6;
  const content = createNameLabel('retina', 'Retina', 'danger');
  return composeScene([
    createBody('eyeball', outline, EYEBALL_TINT, { isFaint: true }),
    createLensPart(
      'eye-lens',
      { x: eyeLensX, y: center.y },
      [bulge, bulge],
      { apertureRadius: radius * EYE_LENS_RADIUS },
      EYE_LENS_TINT,
    ),
    {
      shapes: [
        { id: 'iris', path: irisPath, tone: 'neutral', strokeWidth },
        { id: 'retina', path: createArcPath(retina), tone: content.tone, strokeWidth },
      ],
      outlines: createChords({ center, radius, startDeg: 0, sweepDeg: 360 }),
    },
    createLabelAround(content, { center, radius, headingDeg: -50 }, viewport),
  ]);
}

function createContactLens(layout: EyeLayout): ScenePart {
  const path = [
    `M${formatCorneaEdge(layout, -1)}`,
    createCorneaCurve(layout, CORNEA_OFFSET - CONTACT_LENS_THICKNESS, 1),
    `${createCorneaCurve(layout, CORNEA_OFFSET, -1)}Z`,
  ].join('');
  return createBody('contact-lens', path, GLASS_TINT);
}

/** Draws the spectacle lens or the contact lens, and names its power. */
export function createCorrectiveLensPart(
  { values }: EyeModel,
  layout: EyeLayout,
  viewport: Viewport,
): ScenePart {
  const { lensPowerD, isContactLens } = values;
  const center = { x: layout.correctiveLensX, y: layout.center.y };
  const apertureRadius = layout.radius * SPECTACLE_RADIUS;
  const bulge = Math.sign(lensPowerD) * (0.4 + Math.abs(lensPowerD) / 6);
  const text = `Lens ${formatLensPower(lensPowerD)}`;
  return composeScene([
    isContactLens
      ? createContactLens(layout)
      : createLensPart('spectacles', center, [bulge, bulge], { apertureRadius }),
    createLabelAround(
      createNameLabel('lens-power', text),
      { center, radius: apertureRadius, headingDeg: UP_DEG },
      viewport,
    ),
  ]);
}
