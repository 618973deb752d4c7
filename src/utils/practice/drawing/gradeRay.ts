import type { Diagnosis, RayProblem } from '../../../types/practice';
import type { AnswerResult } from '../../../types/practiceRound';
import { isReflected } from './rayAngles';

export const RAY_TOLERANCE_DEG = 3;

const DIAGNOSES = {
  alongSurface: {
    title: 'Your ray runs along the surface',
    message: 'That happens only at the critical angle, on the way into a lower index.',
  },
  escaped: {
    title: 'This ray cannot get out',
    message:
      'It is heading for a lower index. Compare its angle of incidence with the critical angle.',
  },
  reflectedByHigherIndex: {
    title: 'This ray is not totally reflected',
    message: 'Light can always enter a higher index, and here most of it does.',
  },
  reflectedBelowCriticalAngle: {
    title: 'This ray is not totally reflected',
    message: 'Its angle of incidence is below the critical angle, so most of the light gets out.',
  },
  unequalAngles: {
    title: 'The angles are not equal',
    message:
      'It is totally reflected, and so leaves at the same angle to the normal as it arrived.',
  },
  wrongSide: {
    title: 'Your ray is on the wrong side of the normal',
    message: 'A ray that arrives on one side of the normal always leaves on the other side.',
  },
  alongNormal: {
    title: 'Your ray runs along the normal',
    message: 'Only a ray that arrives along the normal leaves along it.',
  },
  straight: {
    title: 'Your ray does not bend',
    message: 'The two indices differ, so the light changes speed and a slanting ray must turn.',
  },
  awayFromNormal: {
    title: 'Your ray bends the wrong way',
    message: 'The light enters a higher index and slows down, so it turns towards the normal.',
  },
  towardNormal: {
    title: 'Your ray bends the wrong way',
    message: 'The light enters a lower index and speeds up, so it turns away from the normal.',
  },
  excessiveBend: {
    title: 'Your ray bends too much',
    message: 'The direction of the bend is right. Use Snell’s law to find its size.',
  },
  insufficientBend: {
    title: 'Your ray bends too little',
    message: 'The direction of the bend is right. Use Snell’s law to find its size.',
  },
} satisfies Record<string, Diagnosis>;

function isAlong(rayDeg: number, targetDeg: number): boolean {
  return Math.abs(rayDeg - targetDeg) <= 1;
}

function diagnoseReflection(rayDeg: number): Diagnosis {
  if (!isReflected(rayDeg)) {
    return DIAGNOSES.escaped;
  }
  return rayDeg < 0 ? DIAGNOSES.wrongSide : DIAGNOSES.unequalAngles;
}

function diagnoseRefraction(
  { incidenceDeg, expectedRayDeg }: RayProblem,
  rayDeg: number,
): Diagnosis {
  const entersHigherIndex = expectedRayDeg < incidenceDeg;
  if (isReflected(rayDeg)) {
    return entersHigherIndex
      ? DIAGNOSES.reflectedByHigherIndex
      : DIAGNOSES.reflectedBelowCriticalAngle;
  }
  if (isAlong(rayDeg, 0)) {
    return DIAGNOSES.alongNormal;
  }
  if (rayDeg < 0) {
    return DIAGNOSES.wrongSide;
  }
  if (isAlong(rayDeg, incidenceDeg)) {
    return DIAGNOSES.straight;
  }
  const bendRatio = (rayDeg - incidenceDeg) / (expectedRayDeg - incidenceDeg);
  if (bendRatio < 0) {
    return entersHigherIndex ? DIAGNOSES.awayFromNormal : DIAGNOSES.towardNormal;
  }
  return bendRatio > 1 ? DIAGNOSES.excessiveBend : DIAGNOSES.insufficientBend;
}

function diagnoseRay(problem: RayProblem, rayDeg: number): Diagnosis {
  if (isAlong(Math.abs(rayDeg), 90)) {
    return DIAGNOSES.alongSurface;
  }
  return isReflected(problem.expectedRayDeg)
    ? diagnoseReflection(rayDeg)
    : diagnoseRefraction(problem, rayDeg);
}

export function gradeRay(problem: RayProblem, rayDeg: number | undefined): AnswerResult {
  if (rayDeg === undefined) {
    return { kind: 'invalid', message: 'Move the ray first' };
  }
  return Math.abs(rayDeg - problem.expectedRayDeg) <= RAY_TOLERANCE_DEG
    ? { kind: 'correct' }
    : { kind: 'wrong', diagnoses: [diagnoseRay(problem, rayDeg)] };
}
