import { render, screen } from '@testing-library/react-native';
import { MemoPath } from '../../../src/component/canvas/MemoPath';

test('a dashed path that becomes solid gets a new native view', () => {
  render(<MemoPath testID="arrow" d="M0 0V20" strokeDasharray="4 5" />);
  const dashedView = screen.getByTestId('arrow');

  screen.rerender(<MemoPath testID="arrow" d="M0 0V20" />);

  expect(screen.getByTestId('arrow') === dashedView).toBe(false);
});
