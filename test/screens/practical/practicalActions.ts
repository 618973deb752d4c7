import { screen } from '@testing-library/react-native';
import type { AppDependencies } from '../../../src/types/dependencies';
import type { Practical } from '../../../src/types/practical';
import { renderApp } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import { selectExperiment } from '../../support/userActions';

/** Starts the app with `practicals` stored, and opens the first of them or an empty one. */
export async function renderPractical(...practicals: Practical[]): Promise<AppDependencies> {
  const dependencies = await renderApp({ storage: createSeededStorage({ practicals }) });
  await selectExperiment('practical');
  return dependencies;
}

export function expectIndex(expectedText: string): void {
  expect(screen.getByTestId('practical-index')).toHaveTextContent(expectedText);
}
