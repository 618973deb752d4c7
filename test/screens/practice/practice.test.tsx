import { screen } from '@testing-library/react-native';
import type { AppDependencies } from '../../../src/types/dependencies';
import { getAnnouncements } from '../../support/deviceEvents';
import { renderApp, restartApp } from '../../support/renderApp';
import { createSeededRandom } from '../../support/testDependencies';
import {
  openTab,
  pressButton,
  pressElement,
  selectOption,
  typeText,
} from '../../support/userActions';

let dependencies: AppDependencies;
/** Returned by `generateRandom` ahead of its seeded values. */
let queuedRandomValues: number[] = [];

async function openPractice(): Promise<void> {
  await openTab('Learn');
  await selectOption('Practice');
}

/** The first problem is air into crown glass (1.522) at 30°, which gives 19.18°. */
async function startSnellRound(): Promise<void> {
  const [firstTemplate, air, firstMaterial, thirtyDegrees] = [0, 0, 0, 0.2];
  queuedRandomValues = [firstTemplate, air, firstMaterial, thirtyDegrees];
  await pressElement(screen.getByTestId('practice-topic-snell'));
}

async function submitAnswer(text: string): Promise<void> {
  await typeText('practice-answer', text);
  await pressButton('Check answer');
}

async function finishRoundWithOneCorrect(): Promise<void> {
  await submitAnswer('19.2');
  for (let problemIndex = 1; problemIndex < 5; problemIndex++) {
    await pressButton('Next problem');
    await pressButton('Show solution');
  }
  await pressButton('See results');
}

beforeEach(async () => {
  const generateSeeded = createSeededRandom(589);
  dependencies = await renderApp({
    generateRandom: () => queuedRandomValues.shift() ?? generateSeeded(),
  });
  await openPractice();
});

test('a mixed round starts at the first of five problems', async () => {
  await pressButton(/Mixed round/);

  expect(screen.getByRole('heading', { name: 'Problem 1 of 5' })).toBeOnTheScreen();
});

test('Mystery material opens from Practice', async () => {
  await pressButton('Mystery material');

  expect(screen.getByRole('heading', { name: 'Mystery material' })).toBeOnTheScreen();
});

describe('a round on Snell’s law', () => {
  beforeEach(startSnellRound);

  test('states the precision to give', () => {
    expect(screen.getByText(/Give your answer to 1 decimal place/)).toBeOnTheScreen();
  });

  test('shows a hint on request', async () => {
    await pressButton('Show hint');

    expect(screen.getByText(/bends towards the normal/)).toBeOnTheScreen();
  });

  test('accepts an answer with a decimal comma', async () => {
    await submitAnswer('19,2°');

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('shows the worked solution after a correct answer', async () => {
    await submitAnswer('19.2');

    expect(screen.getByLabelText('Step 2: Substitute')).toBeOnTheScreen();
  });

  describe('a known mistake', () => {
    beforeEach(() => submitAnswer('49.6'));

    test('is named', () => {
      expect(screen.getByText('The indices are swapped')).toBeOnTheScreen();
    });

    test('is announced', () => {
      expect(getAnnouncements().at(-1)).toMatch(/^The indices are swapped/);
    });

    test('does not reveal the answer', () => {
      expect(screen.queryByText(/19\.[12]/)).toBeNull();
    });
  });

  test('text that is no number gets an error and stays in the field', async () => {
    await submitAnswer('1/3');

    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
    expect(screen.getByTestId('practice-answer')).toHaveDisplayValue('1/3');
  });

  test.each([
    [['19.2'], '1 of 1'],
    [['abc', '19.2'], '1 of 1'],
    [['49.6', '5', '19.2'], '0 of 1'],
  ])('the answers %j are stored as %s right first time', async (answers, expectedScore) => {
    for (const answer of answers) {
      await submitAnswer(answer);
    }
    await restartApp(dependencies);
    await openPractice();

    expect(screen.getByText(`${expectedScore} right first time`)).toBeOnTheScreen();
  });

  test('"Open in Calculator" loads the problem', async () => {
    await pressButton('Show solution');
    await pressButton('Open in Calculator');

    expect(screen.getByTestId('calculator-result')).toHaveTextContent('19.18°');
  });

  test('can be continued after a visit to the Calculator', async () => {
    await submitAnswer('19.2');
    await pressButton('Open in Calculator');
    await openTab('Learn');
    await pressButton(/Continue$/);

    expect(screen.getByText('The answer is 19.2°.')).toBeOnTheScreen();
  });

  test('is featured when it was opened after another', async () => {
    await submitAnswer('5');
    await pressButton('Back');
    await pressButton('Mixed round');
    await pressButton('Show solution');
    await pressButton('Back');
    await pressElement(screen.getByTestId('practice-topic-snell'));
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Snell’s law. Continue$/ })).toBeOnTheScreen();
  });

  test('ends with a summary', async () => {
    await finishRoundWithOneCorrect();

    expect(screen.getByText('1 of 5 right first time')).toBeOnTheScreen();
    expect(screen.getAllByText('Solution shown')).toHaveLength(4);
  });

  test('restarts once it is finished', async () => {
    await finishRoundWithOneCorrect();
    await pressButton('Done');
    await startSnellRound();

    expect(screen.getByRole('heading', { name: 'Problem 1 of 5' })).toBeOnTheScreen();
  });

  test('"Delete all my data" removes the progress and the round', async () => {
    await submitAnswer('19.2');
    await pressButton('Back');
    await pressButton('Settings');
    await pressButton('Delete all my data');
    await pressButton('Delete all');
    await pressButton('Back');

    expect(screen.queryByText(/right first time|Continue/)).toBeNull();
    expect(screen.getByText('Start')).toBeOnTheScreen();
  });
});
