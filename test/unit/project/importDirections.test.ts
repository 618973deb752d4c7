// The package ships no type declarations.
const { ESLint } = require('eslint');

const eslint = new ESLint();

async function findRuleViolations(filePath: string, moduleName: string): Promise<string[]> {
  const [result] = await eslint.lintText(`import '${moduleName}';\n`, { filePath });
  return result.messages.map((message: { ruleId: string }) => message.ruleId);
}

test.each([
  ['src/utils/math/example.ts', '../../component/theme/tokens'],
  ['src/component/example.ts', '../store/hooks'],
  ['src/screens/shared/example.ts', '../../api/builtInMaterials'],
  ['src/api/example.ts', '../../test/support/memoryStorage'],
  ['src/utils/math/example.ts', '../optics/snell'],
  ['src/utils/materials/example.ts', '../scene/viewport'],
  ['src/utils/instruments/example.ts', '../simulations/lens/lensModel'],
  ['src/utils/simulations/definition/example.ts', '../lens/lensModel'],
  ['src/utils/simulations/fibre/example.ts', '../lens/lensModel'],
  ['src/screens/settings/example.ts', '../materials/MaterialsScreen'],
  ['src/screens/shared/example.ts', '../materials/MaterialsScreen'],
  ['src/screens/settings/example.ts', '../navigation/TabBar'],
])('ESLint forbids %s to import the file %s', async (filePath, moduleName) => {
  expect(await findRuleViolations(filePath, moduleName)).toEqual(['import/no-restricted-paths']);
});

test.each([
  ['src/utils/math/example.ts', 'react'],
  ['src/component/example.ts', 'react-redux'],
])('ESLint forbids %s to import the package %s', async (filePath, moduleName) => {
  expect(await findRuleViolations(filePath, moduleName)).toEqual(['no-restricted-imports']);
});

test.each([
  ['src/utils/optics/example.ts', '../math/angles'],
  ['src/utils/simulations/registry/example.ts', '../lens/lensModel'],
  ['src/screens/settings/example.ts', '../shared/useAppNavigation'],
  ['src/screens/navigation/example.ts', '../materials/MaterialsScreen'],
])('ESLint allows %s to import the file %s', async (filePath, moduleName) => {
  expect(await findRuleViolations(filePath, moduleName)).toEqual([]);
});

test.each(['src/utils/example.ts', 'src/utils/unlisted/example.ts', 'src/screens/example.ts'])(
  'ESLint forbids the file %s, which is in no layer',
  async filePath => {
    expect(await findRuleViolations(filePath, 'yup')).toEqual(['no-restricted-syntax']);
  },
);
