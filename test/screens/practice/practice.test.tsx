import { screen } from '@testing-library/react-native';
import type { AppDependencies } from '../../../src/types/dependencies';
import { getAnnouncements } from '../../support/deviceEvents';
import { CROWN_GLASS_SEED } from '../../support/practiceSeeds';
import { restartApp } from '../../support/renderApp';
import { openTab, pressButton, typeText } from '../../support/userActions';
import { deleteAllData } from '../records/recordActions';
import { openPractice, openTopic, renderPractice, submitAnswer } from './practiceActions';

let dependencies: AppDependencies;

async function finishRoundWithOneCorrect(): Promise<void> {
  await submitAnswer('16.1');
  for (let problemIndex = 1; problemIndex < 5; problemIndex++) {
    await pressButton('Next problem');
    await pressButton('Show solution');
  }
  await pressButton('See results');
}

beforeEach(async () => {
  dependencies = await renderPractice(CROWN_GLASS_SEED);
});

test('a mixed round starts at the first of five problems', async () => {
  await pressButton(/Mixed round/);

  expect(screen.getByRole('heading', { name: 'Problem 1 of 5' })).toBeOnTheScreen();
});

describe('a round on Snell’s law', () => {
  beforeEach(() => openTopic('snell'));

  test('states the precision to give', () => {
    expect(screen.getByText(/Give your answer to 1 decimal place/)).toBeOnTheScreen();
  });

  test('shows a hint on request', async () => {
    await pressButton('Show hint');

    expect(screen.getByText(/bends towards the normal/)).toBeOnTheScreen();
  });

  test('accepts an answer with a decimal comma', async () => {
    await submitAnswer('16,1°');

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('shows the worked solution after a correct answer', async () => {
    await submitAnswer('16.1');

    expect(screen.getByLabelText('Step 2: Substitute')).toBeOnTheScreen();
  });

  describe('a known mistake', () => {
    beforeEach(() => submitAnswer('40.0'));

    test('is named', () => {
      expect(screen.getByText('The indices are swapped')).toBeOnTheScreen();
    });

    test('is announced', () => {
      expect(getAnnouncements().at(-1)).toMatch(/^The indices are swapped/);
    });

    test('does not reveal the answer', () => {
      expect(screen.queryByText(/16\.1/)).toBeNull();
    });
  });

  test('offers two mistakes that fit the digits as alternatives', async () => {
    await submitAnswer('0.3');

    expect(screen.getByText('Either of these mistakes gives your answer')).toBeOnTheScreen();
  });

  test('is continued after a restart, at the same problem and with the typed text', async () => {
    await submitAnswer('16.1');
    await pressButton('Next problem');
    await typeText('practice-answer', '4/');
    const expectedQuestion = String(screen.getByTestId('practice-question').props.children);
    await restartApp(dependencies);
    await openPractice();
    await pressButton(/^Problem 2 of 5.*Continue$/);

    expect(screen.getByTestId('practice-question')).toHaveTextContent(expectedQuestion);
    expect(screen.getByTestId('practice-answer')).toHaveDisplayValue('4/');
  });

  test('offers a review of the kind of problem that was missed', async () => {
    await submitAnswer('40.0');
    await pressButton('Back');
    await pressButton('Review my mistakes');

    expect(screen.getByText(/^A (laser beam in air|ray of sunlight)/)).toBeOnTheScreen();
  });

  test('text that is no number gets an error and stays in the field', async () => {
    await submitAnswer('abc');

    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
    expect(screen.getByTestId('practice-answer')).toHaveDisplayValue('abc');
  });

  test.each([
    [['16.1'], '1 of 1'],
    [['abc', '16.1'], '1 of 1'],
    [['40.0', '5', '16.1'], '0 of 1'],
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

    expect(screen.getByTestId('calculator-result')).toHaveTextContent('16.12°');
  });

  test('can be continued after a visit to the Calculator', async () => {
    await submitAnswer('16.1');
    await pressButton('Open in Calculator');
    await openTab('Learn');
    await pressButton(/Continue$/);

    expect(screen.getByText('The answer is 16.1°.')).toBeOnTheScreen();
  });

  test('is featured when it was opened after another', async () => {
    await submitAnswer('5');
    await pressButton('Back');
    await pressButton('Mixed round');
    await pressButton('Show solution');
    await pressButton('Back');
    await openTopic('snell');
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
    await openTopic('snell');

    expect(screen.getByRole('heading', { name: 'Problem 1 of 5' })).toBeOnTheScreen();
  });

  test('"Delete all my data" removes the progress and the round', async () => {
    await submitAnswer('16.1');
    await pressButton('Back');
    await deleteAllData();
    await pressButton('Back');
    await openPractice();

    expect(screen.queryByText(/right first time|Continue/)).toBeNull();
    expect(screen.getByText('Start')).toBeOnTheScreen();
  });
});
