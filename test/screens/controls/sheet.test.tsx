import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import Modal from 'react-native-modal';
import { AppTextInput } from '../../../src/component/controls/AppTextInput';
import { Sheet } from '../../../src/component/overlays/Sheet';
import { SheetQueueProvider } from '../../../src/component/overlays/SheetQueue';
import { advanceTime, setWindow } from '../../support/deviceEvents';

/** Renders the first frame of a sheet. */
async function openSheet(children: ReactNode = null): Promise<void> {
  render(
    <Sheet isVisible onClose={jest.fn()}>
      {children}
    </Sheet>,
    { wrapper: SheetQueueProvider },
  );
  await advanceTime(0);
}

test('a sheet slides by the height that the window has after a rotation', async () => {
  setWindow({ width: 844, height: 390 });

  await openSheet();

  expect(screen.getByTestId('sheet-slide')).toHaveStyle({ transform: [{ translateY: 390 }] });
});

test('a sheet does not use the library’s backdrop, which flashes on closing', async () => {
  await openSheet();

  expect(screen.UNSAFE_root.findByType(Modal).props.hasBackdrop).toBe(false);
});

test('an input does not take focus while its sheet opens, when Android shows no keyboard', async () => {
  await openSheet(<AppTextInput autoFocus testID="input" />);

  expect(screen.getByTestId('input')).not.toHaveProp('autoFocus');
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
});

test('an input takes focus once its sheet is open', async () => {
  await openSheet(<AppTextInput autoFocus />);

  await advanceTime(250);

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
