import type { Point, Viewport } from '../../../types/geometry';
import type { LessonFigure } from '../../../types/lessonFigure';
import type {
  LabelAnchor,
  MediumTint,
  Scene,
  SceneLabel,
  SceneRay,
  SceneTone,
} from '../../../types/scene';
import { tanDeg } from '../../math/angles';
import { createPolygonPath } from '../../scene/paths';
import { getCorners } from '../../math/rectangles';
import {
  AMBIENT_TEMPERATURE_C,
  DEPRESSION_DEG,
  EYE_HEIGHT_M,
  MAX_DISTANCE_M,
  traceSightLine,
  type SightLine,
  type SightLinePoint,
} from '../../optics/mirage';
import { getWavelengthColor, WHITE_LIGHT_COLOR } from '../../optics/spectrum';
import { composeScene } from '../../scene/composeScene';

const SKY_WAVELENGTH_NM = 470;
const ROAD_HEIGHT = 40;
/** A body with no category is drawn gray. */
const ROAD_TINT: MediumTint = { category: null, refractiveIndex: 1.2 };
const VISIBLE_HEIGHT_M = 1.6;
const EYE_MARGIN = 30;
const LABEL_MARGIN = 14;
const SEGMENTS_PER_ARROW = 9;

const OUTCOMES: Record<SightLine['source'], string> = {
  sky: 'Light from the sky curves up to your eye without touching the road, so you see sky on the ground.',
  road: 'The air is not hot enough to turn light from the sky into this direction, so you just see the road.',
};

function requestLabel(text: string, tone: SceneTone, anchor: LabelAnchor): SceneLabel {
  return { id: text, text, tone, variant: 'name', anchors: [anchor] };
}

/** Joins `points`, which run backward from `eye`, with rays that travel toward it. */
function createRays(eye: Point, points: readonly Point[], color: string): SceneRay[] {
  return points.map((start, index) => ({
    id: `step${index}`,
    start,
    end: points[index - 1] ?? eye,
    color,
    brightness: 1,
    arrowDistance: index % SEGMENTS_PER_ARROW === 2 ? 0 : undefined,
  }));
}

function buildMirageScene({ source, points }: SightLine, viewport: Viewport): Scene {
  const { width, height } = viewport;
  const roadY = height - ROAD_HEIGHT;

  function projectPoint({ distanceM, heightM }: SightLinePoint): Point {
    return {
      x: (width - EYE_MARGIN) * (1 - distanceM / MAX_DISTANCE_M),
      y: roadY * (1 - heightM / VISIBLE_HEIGHT_M),
    };
  }

  const eye = projectPoint({ distanceM: 0, heightM: EYE_HEIGHT_M });
  const image = projectPoint({ distanceM: EYE_HEIGHT_M / tanDeg(DEPRESSION_DEG), heightM: 0 });
  const color = source === 'sky' ? getWavelengthColor(SKY_WAVELENGTH_NM) : WHITE_LIGHT_COLOR;
  const rays = createRays(eye, points.slice(1).map(projectPoint), color);
  const path = createPolygonPath(getCorners({ x: 0, y: roadY, width, height: ROAD_HEIGHT }));
  const roadLabelY = roadY + ROAD_HEIGHT / 2;
  const labelRequests = [
    requestLabel('Eye', 'neutral', { x: eye.x, y: eye.y - 20, alignment: 'center' }),
    requestLabel('Cool air', 'neutral', { x: width / 2, y: 20, alignment: 'center' }),
    requestLabel('Road', 'neutral', { x: LABEL_MARGIN, y: roadLabelY, alignment: 'left' }),
  ];
  if (source === 'sky') {
    labelRequests.push(
      requestLabel('Hot air', 'danger', {
        x: width - LABEL_MARGIN,
        y: roadY - 16,
        alignment: 'right',
      }),
      requestLabel('Sky appears here', 'refraction', {
        x: image.x,
        y: roadLabelY,
        alignment: 'center',
      }),
    );
  }

  return composeScene([
    {
      bodies: [{ id: 'road', path, tint: ROAD_TINT, strongEdge: 'top', hasOutline: false }],
      guides: [{ id: 'sightLine', start: eye, end: image, tone: 'neutral', isDashed: true }],
      rays,
      markers: [
        { id: 'image', shape: 'glow', center: image, radius: 16, color },
        { id: 'eye', shape: 'ring', center: eye, radius: 8, color: WHITE_LIGHT_COLOR },
        { id: 'pupil', shape: 'dot', center: eye, radius: 4, color: WHITE_LIGHT_COLOR },
      ],
      labels: labelRequests,
    },
  ]);
}

export const MIRAGE_FIGURE: LessonFigure = {
  slider: {
    label: 'Air next to the road',
    unit: ' °C',
    min: AMBIENT_TEMPERATURE_C,
    max: 50,
    step: 1,
    initialValue: 40,
  },
  computeContent(surfaceTemperatureC, getMedium) {
    const sightLine = traceSightLine(getMedium('dry-air').refractiveIndex, surfaceTemperatureC);
    const outcome = OUTCOMES[sightLine.source];
    return {
      drawing: {
        kind: 'scene',
        description: outcome,
        buildScene: viewport => buildMirageScene(sightLine, viewport),
      },
      caption: `${outcome} Heights are stretched: this road is ${MAX_DISTANCE_M} m long and the eye is ${EYE_HEIGHT_M} m above it.`,
    };
  },
};
