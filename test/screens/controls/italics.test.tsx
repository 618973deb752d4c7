import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MathText } from '../../../src/component/math/MathText';
import { AppText } from '../../../src/component/text/AppText';
import { LessonMarkdown } from '../../../src/screens/lesson/LessonMarkdown';

const MATH_STYLE = { fontSize: 18, color: 'black', resultColor: 'blue' };

test.each([
  ['a symbol', <AppText variant="symbol">n</AppText>],
  ['a formula', <MathText spans={[{ text: 'n', face: 'italic' }]} mathStyle={MATH_STYLE} />],
  ['a lesson', <LessonMarkdown markdown="The index *n* is 1." />],
])('the italic of %s has the font style that the platform needs', (_name, element) => {
  const expectedFontStyle = Platform.OS === 'ios' ? 'italic' : 'normal';

  render(element);

  expect(screen.getByText('n')).toHaveStyle({
    fontFamily: 'STIXTwoText-Italic',
    fontStyle: expectedFontStyle,
  });
});
