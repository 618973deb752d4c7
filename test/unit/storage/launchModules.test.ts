import { createHydratedStore } from '../../support/hydratedStore';
import { createMemoryStorage } from '../../support/memoryStorage';

const mockLoadedNames: string[] = [];

jest.mock('../../../src/api/lessons', () => mockLoadedNames.push('lessons'));
jest.mock('../../../src/utils/formulas/defineFormula', () => mockLoadedNames.push('formulas'));
jest.mock('../../../src/utils/practice/practiceTopics', () => mockLoadedNames.push('Practice'));
jest.mock('../../../src/utils/simulations/eye/eyeSimulation', () => mockLoadedNames.push('Eye'));

test('starting the store loads no module of a screen that is not open', async () => {
  await createHydratedStore(createMemoryStorage());

  expect(mockLoadedNames).toEqual([]);
});
