import { readText } from './projectFiles';

// 5.2.2 adds a UIPanGestureRecognizer with no direction test, so a vertical scroll that starts on a
// slider changes its value. Read ios/RNCSliderComponentView.mm before changing this version.
test('the slider is locked to a version that leaves vertical drags to the page on iOS', () => {
  const { packages } = JSON.parse(readText('package-lock.json'));

  expect(packages['node_modules/@react-native-community/slider'].version).toBe('5.2.1');
});
