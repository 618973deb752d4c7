import { LESSONS } from '../../../src/api/lessons';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import { resolvePreset } from '../../../src/utils/lessons/resolvePreset';
import { traceSimulation } from '../../../src/utils/simulations/registry/simulations';

function describePreset(lessonId: string): string {
  const { tryIt } = LESSONS.find(({ id }) => id === lessonId)!;
  if (tryIt.screen === 'Calculator') {
    throw new Error(`Lesson "${lessonId}" has no simulation preset`);
  }
  return traceSimulation(resolvePreset(tryIt.preset, getBuiltInMedium)).describeScene();
}

test.each([
  ['speed-of-light', /from air into diamond at 0 degrees/],
  ['refractive-index', /from water into olive oil at 60 degrees/],
  ['why-light-bends', /from air into water at 45 degrees/],
  ['total-internal-reflection', /crown glass meets air at 45 degrees.*totally reflected/],
  ['partial-reflection', /from air into water at 75 degrees/],
  ['dispersion', /of flint glass with an apex of 60 degrees at 60 degrees/],
  ['prisms', /of flint glass with an apex of 60 degrees at 70 degrees/],
  ['blocks-and-depth', /40 centimetres deep in water is seen from straight above/],
  ['optical-fibres', /flint glass clad in crown glass at 20 degrees and is guided/],
  ['lenses', /in air pass through a convex lens of crown glass.* is 7\.[89]/],
  ['images', /15 centimetres from a converging lens of focal length 10 /],
  ['eye-and-spectacles', /long-sighted eye looks at an object 25 centimetres/],
  ['rainbows-and-mirages', /drop of water after 1 reflection, 42.1 degrees/],
])('the preset of %s is the state that the lesson describes', (lessonId, expectedDescription) => {
  expect(describePreset(lessonId)).toMatch(expectedDescription);
});
