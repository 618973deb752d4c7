import { solveProblem, type Problem } from './problems';

const PRISM = { refractiveIndex: 1.5, apexDeg: 60 };
const FROM_DEVIATION = { quantity: 'deviationDeg' };

test.each<[string, Problem]>([
  [
    'Red has the higher index',
    ['twoWavelengthRefraction', null, { theta1: 45, redIndex: 1.53, violetIndex: 1.51 }],
  ],
  ['The exit angle is negative', ['prism', 'exitDeg', { ...PRISM, apexDeg: 20, entryDeg: 60 }]],
  ['The limiting entry angle', ['prism', 'entryDeg', { ...PRISM, exitDeg: 90 }]],
  ['No ray gives this angle', ['prism', 'entryDeg', { ...PRISM, exitDeg: 10 }]],
  [
    'No ray has this deviation',
    ['prism', 'entryDeg', { ...PRISM, deviationDeg: 30 }, FROM_DEVIATION],
  ],
  [
    'No ray has this deviation',
    ['prism', 'entryDeg', { ...PRISM, deviationDeg: 60 }, FROM_DEVIATION],
  ],
  [
    'This is the minimum deviation',
    ['prism', 'entryDeg', { ...PRISM, deviationDeg: 37.18 }, FROM_DEVIATION],
  ],
  ['This prism is not thin', ['thinPrism', 'deviationDeg', PRISM]],
  ['Light escapes everywhere', ['escapeCircle', 'radius', { refractiveIndex: 1, depth: 5 }]],
  [
    'The object is virtual',
    [
      'thinLens',
      'imageDistance',
      { focalLength: 10, objectDistance: 25 },
      { signConvention: 'cartesian' },
    ],
  ],
  [
    'The object is at infinity',
    ['thinLens', 'objectDistance', { focalLength: 10, imageDistance: 10 }],
  ],
  [
    'The signs do not agree',
    ['magnification', 'objectHeight', { imageHeight: 6, magnification: -2 }],
  ],
  ['There is no focus', ['lensPair', 'focalLength', { focalLength1: 20, focalLength2: -20 }]],
  [
    'The surface is flat',
    ['lensmaker', 'radius2', { refractiveIndex: 1.5, radius1: 10, focalLength: 20 }],
  ],
  [
    'No value fits',
    ['apparentDepth', 'refractiveIndex', { realDepth: 5, shift: 6 }, { quantity: 'shift' }],
  ],
])('"%s" is the notice of %j', (expectedTitle, problem) => {
  expect(solveProblem(...problem).notice?.title).toBe(expectedTitle);
});

test.each([
  [0.589, /X-ray.*micrometres/],
  [250, /ultraviolet/],
  [1550, /infrared/],
  [5890, /infrared.*ångströms/],
])('the notice for %d nm matches %s', (wavelength1Nm, expectedMessage) => {
  const { notice } = solveProblem('wavelength', 'wavelength2Nm', { n1: 1, n2: 1.5, wavelength1Nm });

  expect(notice?.message).toMatch(expectedMessage);
});
