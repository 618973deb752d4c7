import {
  findDefinition,
  listDefinitions,
} from '../../../src/utils/simulations/registry/simulations';

test.each(listDefinitions())('$name is registered under its own ID', definition => {
  expect(findDefinition(definition.id)).toBe(definition);
});
