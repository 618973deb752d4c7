import { createNumberSchema, nameSchema } from '../../../src/utils/forms/fieldSchemas';
import { validateIndex } from '../../../src/utils/forms/numberRules';

describe('the index schema', () => {
  const schema = createNumberSchema(validateIndex);

  test.each(['1', '1,5', '5'])('accepts %p', text => {
    expect(schema.isValidSync(text)).toBe(true);
  });

  test.each([
    [undefined, 'Enter a number'],
    ['abc', 'Enter a number'],
    ['0.8', 'n\u00A0≥\u00A01 for real media'],
    ['−5', 'n\u00A0≥\u00A01 for real media'],
    ['5.0001', 'Index must be from 1 to 5'],
  ])('rejects %p with %p', (text, expectedMessage) => {
    expect(() => schema.validateSync(text)).toThrow(expectedMessage);
  });
});

describe('nameSchema', () => {
  test('accepts 40 emoji', () => {
    expect(nameSchema.isValidSync('🌈'.repeat(40))).toBe(true);
  });

  test('does not count outer spaces', () => {
    expect(nameSchema.isValidSync(` ${'a'.repeat(40)} `)).toBe(true);
  });

  test('rejects 41 characters', () => {
    expect(() => nameSchema.validateSync('a'.repeat(41))).toThrow('Use 40 characters or fewer');
  });

  test.each([undefined, '   ', '\u200B\u200D\u2060', '\u3164'])(
    'rejects the invisible name %j',
    text => {
      expect(() => nameSchema.validateSync(text)).toThrow('Enter a name');
    },
  );
});
