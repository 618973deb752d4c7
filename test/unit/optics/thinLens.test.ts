import {
  classifyImage,
  computeLensmakerFocus,
  computeLensPairFocus,
  computeSurfaceImage,
  computeThinLensImage,
} from '../../../src/utils/optics/thinLens';

test('an object at 2F gives an inverted image of the same size at 2F', () => {
  expect(computeThinLensImage(10, 20)).toEqual({
    kind: 'finite',
    imageDistance: 20,
    magnification: -1,
  });
});

test('an object within rounding error of the focus gives an image at infinity', () => {
  expect(computeThinLensImage(0.3, 0.1 + 0.2)).toEqual({ kind: 'atInfinity' });
});

test.each([
  [10, 30, { type: 'real', orientation: 'inverted', size: 'diminished' }],
  [10, 20, { type: 'real', orientation: 'inverted', size: 'same size' }],
  [10, 15, { type: 'real', orientation: 'inverted', size: 'magnified' }],
  [10, 5, { type: 'virtual', orientation: 'upright', size: 'magnified' }],
  [-10, 15, { type: 'virtual', orientation: 'upright', size: 'diminished' }],
])('f = %d and u = %d give the image %j', (focalLength, objectDistance, expectedNature) => {
  const image = computeThinLensImage(focalLength, objectDistance);

  expect(image.kind === 'finite' && classifyImage(image)).toEqual(expectedNature);
});

test('a plano-convex lens of index 1.5 has a focal length of twice its radius', () => {
  expect(computeLensmakerFocus(1.5, 10, Infinity)).toEqual({ kind: 'finite', focalLength: 20 });
});

test('a lens in a medium of its own index is afocal', () => {
  expect(computeLensmakerFocus(1, 10, -10)).toEqual({ kind: 'afocal' });
});

test('two lenses separated by the sum of their focal lengths are afocal', () => {
  expect(computeLensPairFocus(30, 7, 37)).toEqual({ kind: 'afocal' });
});

test('a flat surface gives the apparent depth, unmagnified', () => {
  expect(computeSurfaceImage(1.5, 1, Infinity, 12)).toEqual({
    kind: 'finite',
    imageDistance: -8,
    magnification: 1,
  });
});
