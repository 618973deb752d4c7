import { screen } from '@testing-library/react-native';
import type { AppDependencies } from '../../../src/types/dependencies';
import { ROUND_SEED_COUNT } from '../../../src/utils/practice/generateProblems';
import { renderTab } from '../../support/renderApp';
import {
  openTab,
  pressButton,
  pressElement,
  selectOption,
  typeText,
} from '../../support/userActions';

export async function openPractice(): Promise<void> {
  await openTab('Learn');
  await selectOption('Practice');
}

/** Opens the Practice list in an app whose every new round has `seed`. */
export async function renderPractice(seed: number): Promise<AppDependencies> {
  const dependencies = await renderTab('Learn', {
    generateRandom: () => (seed + 0.5) / ROUND_SEED_COUNT,
  });
  await selectOption('Practice');
  return dependencies;
}

export function openTopic(topicId: string): Promise<void> {
  return pressElement(screen.getByTestId(`practice-topic-${topicId}`));
}

export async function submitAnswer(text: string): Promise<void> {
  await typeText('practice-answer', text);
  await pressButton('Check answer');
}
