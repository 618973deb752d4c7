import { screen } from '@testing-library/react-native';
import { dragHandle, pressButton, selectOption, typeText } from '../../support/userActions';
import { openTopic, renderPractice } from './practiceActions';

function listQuestionNumbers(): number[] {
  const question = String(screen.getByTestId('practice-question').props.children);
  return (question.match(/\d+(\.\d+)?/g) ?? []).map(Number);
}

beforeEach(() => renderPractice(0));

describe('a ray from air into sapphire at 35°, which goes to 18.9°', () => {
  beforeEach(() => openTopic('drawRay'));

  test('dragged away from the normal is named as the wrong bend', async () => {
    await dragHandle('practice-handle', { x: 60, y: -40 });
    await pressButton('Check answer');

    expect(screen.getByText('Your ray bends the wrong way')).toBeOnTheScreen();
  });

  test('can be drawn without a drag', async () => {
    await pressButton('Answer without dragging');
    await typeText('practice-ray-angle-input', '19');
    await pressButton('Check answer');

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });
});

test('a real image can be placed without a drag', async () => {
  await openTopic('placeImage');
  const [height = 0, objectDistance = 0, focalLength = 0] = listQuestionNumbers();
  const magnification = focalLength / (objectDistance - focalLength);
  await pressButton('Answer without dragging');
  await typeText('practice-image-distance-input', (magnification * objectDistance).toFixed(0));
  await selectOption('Inverted');
  await typeText('practice-image-height-input', (magnification * height).toFixed(1));
  await pressButton('Check answer');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('a misconception gets its own explanation', async () => {
  await openTopic('lensConcepts');
  await selectOption('The top half of the image goes');
  await pressButton('Check answer');

  expect(
    screen.getByText(/^The image does not pass through the lens like a slide/),
  ).toBeOnTheScreen();
});

test('a rejected option is spoken as wrong', async () => {
  await openTopic('lensConcepts');
  await selectOption('The top half of the image goes');
  await pressButton('Check answer');

  expect(screen.getByRole('radio', { name: /^Wrong: The top half/ })).toBeChecked();
});
