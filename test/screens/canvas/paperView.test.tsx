import { screen, within } from '@testing-library/react-native';
import { Platform, processColor } from 'react-native';
import { pressAndroidBack } from '../../support/deviceEvents';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton, selectAnswerMode, selectOption } from '../../support/userActions';
import { fillFields, GLASS_TO_AIR } from '../calculator/calculatorActions';

function queryPaper(testID: string) {
  return within(screen.getByTestId('paper-canvas')).queryByTestId(testID);
}

async function openFromLab(): Promise<void> {
  await pressButton('More');
  await pressButton(/^Paper view/);
}

beforeEach(() => renderApp());

describe('from the Lab', () => {
  beforeEach(openFromLab);

  test('a ray is a dark line', () => {
    expect(queryPaper('ray-refracted')?.props.stroke.payload).toBe(processColor('#141925'));
  });

  test('the indices are listed under the drawing', () => {
    expect(screen.getByTestId('paper-givens')).toHaveTextContent(/Bottom: Water.*n\s=\s1\.333/);
  });

  test('Question only removes the refracted ray', async () => {
    await selectOption('Question only');

    expect(queryPaper('ray-refracted')).toBeNull();
  });

  test('Hide controls leaves only the way back', async () => {
    await pressButton('Hide controls');

    expect(screen.getAllByRole('button')).toEqual([screen.getByLabelText('Show controls')]);
  });

  if (Platform.OS === 'android') {
    test('the back button shows hidden controls again', async () => {
      await pressButton('Hide controls');
      await pressAndroidBack();

      expect(screen.getByRole('button', { name: 'Hide controls' })).toBeOnTheScreen();
    });
  }
});

test('an answer that the Lab hides stays hidden', async () => {
  await selectAnswerMode('Rays only');
  await openFromLab();

  expect(queryPaper('label-theta2')).toHaveTextContent('θ₂ = ?');
});

test('Rays only hides the result of a Calculator diagram', async () => {
  await openTab('Calculator');
  await fillFields(GLASS_TO_AIR);
  await pressButton('Paper view');
  await selectOption('Rays only');

  expect(queryPaper('label-theta2')).toHaveTextContent('θ₂ = ?');
});
