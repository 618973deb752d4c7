import { act, screen } from '@testing-library/react-native';
import type { AppDependencies } from '../../../src/types/dependencies';
import { encodeClassCode } from '../../../src/utils/practice/classCodes/classCode';
import { createLink } from '../../../src/utils/sharing/createLinks';
import { decodeLink } from '../../../src/utils/sharing/decodeLink';
import { boundarySimulation } from '../../../src/utils/simulations/boundary/boundarySimulation';
import { flushUpdates } from '../../support/deviceEvents';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createSetup } from '../../support/recordFactories';
import { launchApp, renderApp } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import { pressButton, pressElement, selectAnswerMode, typeText } from '../../support/userActions';
import { getStoredNames, openSettings } from './recordActions';

const RECORDS = { setups: [createSetup()] };
const LINK = createLink(RECORDS) ?? '';

function pressTestID(testID: string): Promise<void> {
  return pressElement(screen.getByTestId(testID));
}

async function pasteText(text: string): Promise<void> {
  await pressButton('Saved set-ups');
  await pressTestID('link-open');
  await typeText('link-input', text);
  await pressTestID('link-submit');
}

async function sendSetup(): Promise<void> {
  await pressButton('Saved set-ups');
  await pressTestID('setup-menu');
  await pressTestID('setup-share');
  await pressButton('Send link');
}

function decodeSharedText({ shareText }: AppDependencies): unknown {
  return decodeLink(jest.mocked(shareText).mock.lastCall?.[0] ?? '');
}

test('a set-up is sent as a message that contains its link', async () => {
  const dependencies = await renderApp({ storage: createSeededStorage(RECORDS) });

  await sendSetup();

  expect(decodeSharedText(dependencies)).toMatchObject({ records: RECORDS });
});

test('a set-up that is sent while answers are hidden hides them', async () => {
  const dependencies = await renderApp({ storage: createSeededStorage(RECORDS) });
  await selectAnswerMode('Question only');

  await sendSetup();

  expect(decodeSharedText(dependencies)).toHaveProperty(
    'records.setups.0.values.answerMode',
    'question',
  );
});

test('Move to a new phone sends records and progress', async () => {
  const records = {
    ...RECORDS,
    practiceProgress: [{ topicId: 'snell', answerCount: 5, correctCount: 4 }],
  };
  const dependencies = await renderApp({ storage: createSeededStorage(records) });
  await openSettings();
  await pressButton('Move to a new phone');

  await pressButton('Send link');

  expect(decodeSharedText(dependencies)).toMatchObject({ records });
});

test('a pasted link is stored only when its preview is confirmed', async () => {
  const storage = createMemoryStorage();
  await renderApp({ storage });
  await pasteText(LINK);
  expect(getStoredNames(storage)).toEqual([]);

  await pressTestID('link-confirm');

  expect(getStoredNames(storage)).toEqual(['Demo 1']);
  expect(screen.getByTestId('setup-row-demo-1')).toBeOnTheScreen();
});

test('a truncated link gets a message that names the cause', async () => {
  await renderApp();

  await pasteText(LINK.slice(0, -20));

  expect(screen.getByText(/^This link is incomplete/)).toBeOnTheScreen();
});

test('a class code starts its round', async () => {
  await renderApp();
  await pasteText(encodeClassCode({ kind: 'practice', topicId: 'snell', seed: 7 }).toLowerCase());

  await pressTestID('link-confirm');

  expect(screen.getByRole('button', { name: 'Show solution' })).toBeOnTheScreen();
});

test('the link of a cold start opens its preview', async () => {
  await launchApp({
    subscribeToLinks(onLink) {
      onLink(LINK);
      return () => {};
    },
  });

  await pressTestID('fact-close');

  expect(screen.getByRole('heading', { name: 'Demo 1' })).toBeOnTheScreen();
});

test('the link of a warm start opens a preview that keeps its answers hidden', async () => {
  const simulation = boundarySimulation.createSimulation({ values: { answerMode: 'question' } });
  const link = createLink({ setups: [createSetup({}, simulation)] }) ?? '';
  const { subscribeToLinks } = await renderApp();

  act(() => jest.mocked(subscribeToLinks).mock.calls.forEach(([onLink]) => onLink(link)));
  await flushUpdates();

  // Air to water at 45° refracts to 32°.
  expect(screen.getByRole('img', { name: /45/ })).not.toHaveAccessibleName(/32/);
});

test('a link closes the sheet of the screen that it covers', async () => {
  const { subscribeToLinks } = await renderApp();
  await pressButton('More');

  act(() => jest.mocked(subscribeToLinks).mock.calls.forEach(([onLink]) => onLink(LINK)));
  await flushUpdates();

  expect(screen.queryByTestId('sheet-area', { includeHiddenElements: true })).toBeNull();
});
