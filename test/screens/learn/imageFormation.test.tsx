import { screen } from '@testing-library/react-native';
import { renderTab } from '../../support/renderApp';
import { pressButton, pressElement, typeText } from '../../support/userActions';

async function openLesson(lessonId: string): Promise<void> {
  await renderTab('Learn');
  await pressElement(screen.getByTestId(`lesson-row-${lessonId}`));
}

test.each([
  ['images', /30\.00/],
  ['eye-and-spectacles', /33\.33/],
])('the lesson %s opens its worked example in the Calculator', async (lessonId, expectedText) => {
  await openLesson(lessonId);

  await pressButton('Open in Calculator');

  expect(screen.getByTestId('calculator-result')).toHaveTextContent(expectedText);
});

test('Images opens its numbers in the Calculator', async () => {
  await openLesson('images');
  await pressButton('Try it');
  await typeText('experiment-objectDistanceCm-input', '12');

  await pressButton('Calculator');

  expect(screen.getByTestId('calculator-result')).toHaveTextContent(/60\.00/);
});

test('a solved lens problem leads to its Practice topic', async () => {
  await openLesson('images');
  await pressButton('Open in Calculator');

  await pressButton('Practise: Lens equation');

  expect(screen.getByRole('heading', { name: 'Lens equation' })).toBeOnTheScreen();
});
