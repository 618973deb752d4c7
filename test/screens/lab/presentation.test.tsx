import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressAndroidBack, setWindow } from '../../support/deviceEvents';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton, slideTo } from '../../support/userActions';

beforeEach(() => renderApp());

describe('the presentation of the Boundary', () => {
  beforeEach(() => pressButton('Presentation mode'));

  test('has labels of 20 pt', () => {
    expect(screen.getByText('Water')).toHaveStyle({ fontSize: 20 });
  });

  test('shows the givens and the result in landscape', () => {
    setWindow({ width: 844, height: 390 });

    expect(screen.getByText('Water, n = 1.333')).toBeOnTheScreen();
    expect(screen.getByTestId('presentation-theta2')).toHaveTextContent('32.0°');
  });

  test('swaps the media and sets the critical angle', async () => {
    await pressButton('Swap media');
    await pressButton(/^Critical angle/);

    expect(screen.getByTestId('presentation-theta2')).toHaveTextContent('90.0°');
  });

  test('leaves its changes in the Lab', async () => {
    await slideTo('presentation-incidence-slider', 30);
    await pressButton('Leave presentation');

    expect(screen.getByTestId('lab-theta2')).toHaveTextContent('22.0°');
  });

  if (Platform.OS === 'android') {
    test('closes with the back button', async () => {
      await pressAndroidBack();

      expect(screen.queryByTestId('presentation-canvas')).toBeNull();
    });
  }
});

test('the presentation of the Prism has − and + for every slider', async () => {
  await openTab('Prism');

  await pressButton('Presentation mode');

  expect(screen.getAllByRole('button', { name: /^(Increase|Decrease) / })).toHaveLength(6);
});

test('the presentation of the Prism says why no ray exits', async () => {
  await openTab('Prism');
  await pressButton('Presentation mode');

  await slideTo('presentation-entry-slider', 10);

  expect(screen.getByRole('note')).toHaveTextContent(/does not exit through the second face/);
});
