import { screen } from '@testing-library/react-native';
import { focusField, setKeyboardHeight } from '../../support/keyboard';
import {
  createReadings,
  createTestPractical,
  READINGS_WITH_OUTLIER,
} from '../../support/practicalFactories';
import { pressButton, pressElement, selectOption, typeText } from '../../support/userActions';
import { expectIndex, renderPractical } from './practicalActions';

async function pasteText(text: string): Promise<void> {
  await pressElement(screen.getByTestId('practical-paste'));
  await typeText('practical-paste-input', text);
}

afterEach(() => setKeyboardHeight(0));

describe('a table with an outlier', () => {
  beforeEach(() => renderPractical(createTestPractical({ readings: READINGS_WITH_OUTLIER })));

  test('counts the outlier until the pupil excludes it', async () => {
    expectIndex('1.26 ± 0.16');

    await pressButton('Exclude reading 5');

    expectIndex('1.469 ± 0.004');
  });

  test('restores a deleted reading on Undo', async () => {
    await pressButton('Options for reading 5');
    await pressButton('Delete reading 5');
    expectIndex('1.469 ± 0.004');

    await pressButton('Undo');

    expectIndex('1.26 ± 0.16');
  });

  test('undoes the keystrokes in one cell together', async () => {
    await typeText('reading-5-refraction', '2');
    await typeText('reading-5-refraction', '20');

    await pressButton('Undo');

    expect(screen.getByTestId('reading-5-refraction')).toHaveDisplayValue('42');
  });

  test('marks an angle over 90° in its row', async () => {
    await typeText('reading-5-incidence', '95');

    expect(screen.getByRole('alert')).toHaveTextContent('θ₁: Angle must be from 0° to 90°');
  });
});

test('a slope below 1 leads to the choice of direction', async () => {
  await renderPractical(createTestPractical({ readings: createReadings('30:45') }));

  await pressButton('Set direction');
  await selectOption('Out of the material');
  await pressButton('Done');

  expectIndex('1.414');
});

test('a slope that falls below 1 in mid-number does not move the focused cell', async () => {
  await renderPractical(createTestPractical({ readings: createReadings('30:20') }));
  await focusField('reading-1-incidence');

  await typeText('reading-1-incidence', '3');

  expectIndex('0.153');
  expect(screen.queryByText('The slope is below 1')).toBeNull();
});

test('a material that fits shows its percentage difference', async () => {
  await renderPractical(createTestPractical());

  await pressButton('Crown glass 1.522');

  expect(screen.getByTestId('practical-difference')).toHaveTextContent('+1.1%');
});

test('a pasted table is added with the columns that the pupil chose', async () => {
  await renderPractical();
  await pasteText('30 45');

  await pressElement(screen.getAllByRole('radio', { name: '45, …' })[0]!);
  await pressElement(screen.getByTestId('practical-paste-confirm'));

  expectIndex('1.414');
});

test('a paste that would make 101 readings is rejected', async () => {
  await renderPractical(createTestPractical());

  await pasteText('30 20\n'.repeat(94));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 100 readings.*space for 93/);
  expect(screen.getByTestId('practical-paste-confirm')).toBeDisabled();
});
