import type { Lesson } from '../types/lesson';
import speedOfLight from './data/lessons/01-speed-of-light.json';
import refractiveIndex from './data/lessons/02-refractive-index.json';
import snellsLaw from './data/lessons/03-snells-law.json';
import whyLightBends from './data/lessons/04-why-light-bends.json';
import totalInternalReflection from './data/lessons/05-total-internal-reflection.json';
import partialReflection from './data/lessons/06-partial-reflection.json';
import dispersion from './data/lessons/07-dispersion.json';
import prisms from './data/lessons/08-prisms.json';
import blocksAndDepth from './data/lessons/09-blocks-and-depth.json';
import opticalFibres from './data/lessons/10-optical-fibres.json';
import lenses from './data/lessons/11-lenses.json';
import images from './data/lessons/12-images.json';
import eyeAndSpectacles from './data/lessons/13-eye-and-spectacles.json';
import rainbowsAndMirages from './data/lessons/14-rainbows-and-mirages.json';

/** JSON has no multiline strings, so a file lists the markdown blocks of its body. */
interface LessonFile extends Omit<Lesson, 'body'> {
  bodyBlocks: string[];
}

// TypeScript widens the string literals of imported JSON, so the unions need an assertion.
const LESSON_FILES = [
  speedOfLight,
  refractiveIndex,
  snellsLaw,
  whyLightBends,
  totalInternalReflection,
  partialReflection,
  dispersion,
  prisms,
  blocksAndDepth,
  opticalFibres,
  lenses,
  images,
  eyeAndSpectacles,
  rainbowsAndMirages,
] as readonly LessonFile[];

export const LESSONS: readonly Lesson[] = LESSON_FILES.map(({ bodyBlocks, ...fields }) => ({
  ...fields,
  body: bodyBlocks.join('\n\n'),
}));
