import { screen } from '@testing-library/react-native';
import { encodeClassCode } from '../../../src/utils/practice/classCodes/classCode';
import { CROWN_GLASS_SEED } from '../../support/practiceSeeds';
import { pressButton, typeText } from '../../support/userActions';
import { renderPractice } from './practiceActions';

async function submitCode(code: string): Promise<void> {
  await pressButton('Open a link or code');
  await typeText('link-input', code);
  await pressButton('Open');
}

beforeEach(() => renderPractice(0));

test('a code opens its round', async () => {
  await submitCode(encodeClassCode({ kind: 'practice', topicId: 'snell', seed: CROWN_GLASS_SEED }));
  await pressButton('Start');

  expect(screen.getByTestId('practice-question')).toHaveTextContent(/crown glass.*25°/);
});

test('a code from a newer release says so', async () => {
  await submitCode(encodeClassCode({ kind: 'mystery', seed: 0 }, 20));

  expect(screen.getByText(/newer Snellscope/)).toBeOnTheScreen();
});

describe('with a reading of a Mystery material', () => {
  let currentCode: string;

  beforeEach(async () => {
    await pressButton('Mystery material');
    await typeText('mystery-refraction-input', '22');
    await pressButton('Record reading');
    await pressButton('Class code');
    currentCode = screen.getByTestId('class-code').props.children;
    await pressButton('Close');
    await pressButton('Back');
  });

  test('its own code keeps the reading', async () => {
    await submitCode(currentCode);
    await pressButton('Start');

    // The table shows sin 22°.
    expect(screen.getByText('0.375', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('another material’s code warns before it is opened', async () => {
    await submitCode(encodeClassCode({ kind: 'mystery', seed: 0 }));

    expect(screen.getByText(/discards the readings/)).toBeOnTheScreen();
  });
});
