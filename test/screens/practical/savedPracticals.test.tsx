import { screen } from '@testing-library/react-native';
import { createHydratedStore } from '../../support/hydratedStore';
import { focusField } from '../../support/keyboard';
import { createTestPractical } from '../../support/practicalFactories';
import { launchApp, restartApp } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import { pressButton, selectExperiment, typeText } from '../../support/userActions';
import { expectIndex, renderPractical } from './practicalActions';

test('half a reading in a first practical survives a restart', async () => {
  const dependencies = await renderPractical();
  await typeText('reading-1-incidence', '45');

  await restartApp(dependencies);
  await selectExperiment('practical');

  expect(screen.getByTestId('reading-1-incidence')).toHaveDisplayValue('45');
});

test('readings typed while the open practical has not loaded do not replace it', async () => {
  const storage = createSeededStorage({
    practicals: [createTestPractical()],
    settings: { showLaunchFact: false },
  });
  storage.entries.set('work.currentPractical', '{"version":2,"data":{"id":"glass-block"}}');
  storage.faults.failReads = ['practicals'];
  await launchApp({ storage });
  await pressButton('Not now');
  await selectExperiment('practical');
  storage.faults.failReads = false;

  await typeText('reading-1-incidence', '45');

  expect(storage.entries.get('practicals')).toContain('My glass block');
});

test('a math key cannot make a reading too long to be loaded again', async () => {
  const dependencies = await renderPractical();
  await typeText('reading-1-incidence', '45');
  await focusField('reading-1-refraction');
  await typeText('reading-1-refraction', '1'.repeat(100));
  await pressButton('Divide');

  const { practicals } = (await createHydratedStore(dependencies.storage)).getState();

  expect(practicals).toHaveLength(1);
});

describe('with one saved practical', () => {
  beforeEach(() => renderPractical(createTestPractical()));

  test('its new name is listed with its result', async () => {
    await pressButton('Name and method');
    await typeText('practical-name-input', 'Perspex ');
    await pressButton('Done');

    await pressButton('My practicals');

    expect(screen.getByRole('button', { name: /^Perspex, n = 1.538 ± 0.028/ })).toBeOnTheScreen();
  });

  test('a new practical leaves it unchanged', async () => {
    await pressButton('My practicals');
    await pressButton('New practical');
    await typeText('reading-1-incidence', '45');

    await pressButton('My practicals');
    await pressButton(/^My glass block/);

    expectIndex('1.538 ± 0.028');
  });

  test('deleting it leaves an empty table', async () => {
    await pressButton('My practicals');
    await pressButton('Delete My glass block');
    await pressButton('Delete');

    await pressButton('Back');

    expect(screen.getByTestId('reading-1-incidence')).toHaveDisplayValue('');
  });
});

test('the table is handed to the system’s share sheet', async () => {
  const shareText = jest.spyOn(await renderPractical(createTestPractical()), 'shareText');

  await pressButton('Share');
  await pressButton('Send table');

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining('36\t23.4\t0.5878\t0.3971'));
});

test('a 201st practical is rejected', async () => {
  await renderPractical(
    ...Array.from({ length: 200 }, (_, index) => createTestPractical({ id: `${index}` })),
  );
  await pressButton('My practicals');

  await pressButton('New practical');

  expect(screen.getByText(/up to 200 practicals/)).toBeOnTheScreen();
});
