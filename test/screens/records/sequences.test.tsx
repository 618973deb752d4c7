import { screen } from '@testing-library/react-native';
import type { SequenceStep } from '../../../src/types/records';
import { setSetupAnswerMode } from '../../../src/utils/records/setupState';
import type { MemoryStorage } from '../../support/memoryStorage';
import { createBenchSimulation, createSequence, createSetup } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { createSeededStorage, getStoredCollection } from '../../support/seededStorage';
import {
  pressButton,
  pressElement,
  selectAnswerMode,
  selectOption,
  typeText,
} from '../../support/userActions';

const SHOWN = createSetup({ id: 'shown', name: 'Shown' });
const HIDDEN = setSetupAnswerMode(createSetup({ id: 'hidden', name: 'Hidden' }), 'question');
const BENCH = createSetup({ id: 'bench', name: 'Spectrum' }, createBenchSimulation());

let storage: MemoryStorage;

function getStoredSteps(): SequenceStep[] | undefined {
  return getStoredCollection(storage, 'sequences')?.[0]?.steps;
}

async function openSequence(
  ...sequenceArguments: Parameters<typeof createSequence>
): Promise<void> {
  const sequences = [createSequence(...sequenceArguments)];
  storage = createSeededStorage({ setups: [SHOWN, BENCH], sequences });
  await renderApp({ storage });
  await pressButton('Saved set-ups');
  await selectOption('Sequences');
  await pressButton(/^Lesson 1,/);
}

describe('without a sequence', () => {
  beforeEach(async () => {
    storage = createSeededStorage({ setups: [SHOWN, BENCH] });
    await renderApp({ storage });
    await pressButton('Saved set-ups');
  });

  test('a search filters the set-ups', async () => {
    await typeText('setups-search', 'bench');

    expect(screen.getByTestId(/^setup-row-/)).toHaveTextContent(/Spectrum/);
  });

  test('a save that is retried creates one sequence', async () => {
    await pressButton('Options for Shown');
    await pressButton('Add to a sequence');
    await typeText('setup-name-input', 'Monday');
    storage.faults.failWrites = true;
    await pressButton('Save');
    storage.faults.failWrites = false;

    await pressButton('Save');

    expect(getStoredCollection(storage, 'sequences')).toMatchObject([
      { name: 'Monday', steps: [{ name: 'Shown' }] },
    ]);
  });
});

test('the menu of a set-up appends it to a sequence', async () => {
  storage = createSeededStorage({ setups: [BENCH], sequences: [createSequence([SHOWN])] });
  await renderApp({ storage });
  await pressButton('Saved set-ups');
  await pressButton('Options for Spectrum');
  await pressButton('Add to a sequence');

  await pressButton('Lesson 1');

  expect(getStoredSteps()).toMatchObject([{ name: 'Shown' }, { name: 'Spectrum' }]);
});

test('a sequence can be shared from its row', async () => {
  await renderApp({ storage: createSeededStorage({ sequences: [createSequence([SHOWN])] }) });
  await pressButton('Saved set-ups');
  await selectOption('Sequences');

  await pressButton('Share Lesson 1');

  expect(screen.getByTestId('share-link')).toHaveTextContent(/^snellscope:/);
});

describe('the editor', () => {
  test('adds set-ups in the order of their selection', async () => {
    await openSequence([]);
    await pressButton('Add set-ups');

    await pressElement(screen.getByRole('checkbox', { name: /^Spectrum/ }));
    await pressElement(screen.getByRole('checkbox', { name: /^Shown/ }));
    await pressButton('Add 2 steps');

    expect(getStoredSteps()).toMatchObject([{ name: 'Spectrum' }, { name: 'Shown' }]);
  });

  test('stores a pasted caption as one paragraph', async () => {
    await openSequence([SHOWN]);
    await pressButton(/^Caption and answers of step 1/);

    await typeText('step-caption-input', ' Why\ndoes it bend? ');
    await pressButton('Save');

    expect(getStoredSteps()).toMatchObject([{ caption: 'Why does it bend?' }]);
  });

  test('returns to the empty list after a deletion', async () => {
    await openSequence([SHOWN]);
    await pressButton('Sequence options');
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByText(/^No sequences yet/)).toBeOnTheScreen();
  });
});

describe('a presentation', () => {
  test('shows a Bench step with its caption', async () => {
    await openSequence([SHOWN, BENCH], ['', 'Watch the screen']);
    await pressButton('Present');

    await pressButton('Next');

    expect(screen.getByTestId('presentation-canvas')).toHaveAccessibleName(/^A bench with/);
    expect(screen.getByTestId('step-caption')).toHaveTextContent('Watch the screen');
  });

  test('keeps a step hidden after the previous one was revealed', async () => {
    await openSequence([HIDDEN, HIDDEN]);
    await pressButton('Present');
    await selectAnswerMode('Show all');

    await pressButton('Next');

    expect(screen.getByTestId('presentation-theta2')).toHaveTextContent('?');
  });

  test('keeps the answers hidden after the presenter hides them', async () => {
    await openSequence([SHOWN, SHOWN]);
    await pressButton('Present');
    await selectAnswerMode('Rays only');

    await pressButton('Next');

    expect(screen.getByTestId('presentation-theta2')).toHaveTextContent('?');
  });

  test('resets a step to its saved values', async () => {
    await openSequence([SHOWN]);
    await pressButton('Present');
    await pressButton('Swap media');

    await pressButton('More');
    await pressButton('Reset');

    expect(screen.getByTestId('presentation-theta2')).toHaveTextContent('22.0°');
  });
});
