// The package ships no type declarations.
const { ESLint } = require('eslint');

async function findRuleViolations(filePath: string, moduleName: string): Promise<string[]> {
  const [result] = await new ESLint().lintText(`import '${moduleName}';\n`, { filePath });
  return result.messages.map((message: { ruleId: string }) => message.ruleId);
}

test.each([
  ['src/utils/example.ts', '../component/theme/tokens'],
  ['src/component/example.ts', '../store/hooks'],
  ['src/screens/example.ts', '../api/builtInMaterials'],
  ['src/api/example.ts', '../../test/support/memoryStorage'],
])('ESLint forbids %s to import the file %s', async (filePath, moduleName) => {
  expect(await findRuleViolations(filePath, moduleName)).toEqual(['import/no-restricted-paths']);
});

test.each([
  ['src/utils/example.ts', 'react'],
  ['src/component/example.ts', 'react-redux'],
])('ESLint forbids %s to import the package %s', async (filePath, moduleName) => {
  expect(await findRuleViolations(filePath, moduleName)).toEqual(['no-restricted-imports']);
});
