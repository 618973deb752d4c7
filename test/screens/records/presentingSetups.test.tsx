import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton, typeText } from '../../support/userActions';

describe('a Prism set-up that is loaded from the presentation mode of the Lab', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Prism');
    await pressButton('Save set-up');
    await typeText('setup-name-input', 'Spectrum');
    await pressButton('Save');
    await openTab('Lab');
    await pressButton('Presentation mode');
    await pressButton('Saved set-ups');
    await pressButton(/^Spectrum,/);
  });

  test('opens in presentation mode', () => {
    expect(screen.getByTestId('presentation-canvas')).toHaveAccessibleName(/^White light/);
  });

  test('is in the Prism after presentation mode is left', async () => {
    await pressButton('Leave presentation');

    expect(screen.getByTestId('prism-canvas')).toBeOnTheScreen();
  });
});
