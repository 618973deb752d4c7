import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FACTS } from '../../../src/api/facts';
import type { AppDependencies } from '../../../src/types/dependencies';
import { flushUpdates, getAnnouncements } from '../../support/deviceEvents';
import { launchApp, renderApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/userActions';

/** With a constant random source, only the stored IDs can make two facts differ. */
const CONSTANT_RANDOM = { generateRandom: () => 0 };

function getFactText(): string {
  return screen.getByTestId('fact-text').props.children.replaceAll('\u00A0', ' ');
}

async function relaunchApp(dependencies: AppDependencies): Promise<void> {
  screen.unmount();
  await launchApp(dependencies);
}

test('a cold start shows a bundled fact', async () => {
  await launchApp();

  expect(FACTS.map(fact => fact.text)).toContain(getFactText());
});

test('acceptance check 10: the second launch shows a different fact', async () => {
  const dependencies = await launchApp(CONSTANT_RANDOM);
  const firstText = getFactText();

  await relaunchApp(dependencies);

  expect(getFactText()).not.toBe(firstText);
});

test('"Next fact" does not return to a fact already shown', async () => {
  await launchApp(CONSTANT_RANDOM);
  const texts = new Set([getFactText()]);

  for (let pressCount = 0; pressCount < 3; pressCount++) {
    await pressButton('Next fact');
    texts.add(getFactText());
  }

  expect(texts.size).toBe(4);
});

test('"Next fact" announces the new fact', async () => {
  await launchApp();

  await pressButton('Next fact');

  expect(getAnnouncements()).toContain(getFactText());
});

test('a launch after "Next fact" avoids both the opening fact and the last one', async () => {
  const dependencies = await launchApp(CONSTANT_RANDOM);
  const openingText = getFactText();
  await pressButton('Next fact');
  const lastText = getFactText();

  await relaunchApp(dependencies);

  expect([openingText, lastText]).not.toContain(getFactText());
});

test('"Close" leads to the last used tab', async () => {
  const dependencies = await renderApp();
  await openTab('Learn');
  await relaunchApp(dependencies);

  await pressButton('Close');

  expect(screen.queryByTestId('fact-text')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
});

test('the card stays closed when the app resumes', async () => {
  await renderApp();

  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    await act(async () => listener('background'));
    await act(async () => listener('active'));
  }
  await flushUpdates();

  expect(screen.queryByTestId('fact-text')).toBeNull();
});
