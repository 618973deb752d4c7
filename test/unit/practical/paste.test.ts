import fc from 'fast-check';
import { parseTable } from '../../../src/utils/practical/paste/parseTable';
import {
  readPastedText,
  type PastedContent,
} from '../../../src/utils/practical/paste/readPastedText';
import { DEFAULT_METHOD } from '../../../src/utils/practical/practicals';
import { createSpreadsheetText } from '../../../src/utils/practical/spreadsheetText';
import {
  createReadings,
  createTestPractical,
  PRECISE_READINGS,
  READINGS_WITH_OUTLIER,
  SCATTERED_READINGS,
} from '../../support/practicalFactories';

function readText(text: string): PastedContent {
  return readPastedText(text, DEFAULT_METHOD);
}

// In a template, I and R are the angles, J and S the same with decimal commas, and N the trial.
describe.each([
  ['tabs', '', 'I\tR'],
  ['commas', '', 'I,R'],
  ['commas and spaces', '', 'I, R'],
  ['aligned spaces', '', '  I    R '],
  ['semicolons and decimal commas', '', 'J;S'],
  ['spaces and decimal commas', '', 'J S'],
  ['commas, spaces and decimal commas', '', 'J, S'],
  ['quoted decimal commas', 'i,r\n', '"J","S"'],
  ['degree signs', '', 'I°, R°'],
  ['detached units', '', 'I degrees R °'],
  ['a title and empty rows', 'Experiment 3\n\nθ₁ θ₂\n', 'I R\r\n'],
  ['a title with two numbers', 'Year 10 group 3\n', 'I R'],
  ['a title that names an angle', 'Refraction practical\n', 'I R'],
  ['a title that names both angles', 'Refraction against incidence\nA\tB\n', 'I\tR'],
  ['bullets and slashes', '', '- I/R'],
  ['an unnamed trial column', '', 'N\tI\tR'],
  ['a named trial column', 'Trial,Angle of incidence (°),Angle of refraction (°)\n', 'N,I,R'],
  ['reversed headings', 'r\ti\n', 'R\tI'],
  ['reversed headings of several words', 'Angle of refraction Angle of incidence\n', 'R I'],
  ['reversed numbered headings', 'theta 2 theta 1\n', 'R I'],
  ['columns of sines', 'sin i;sin r;i;r\n', '0,5;0,33;J;S'],
  ['a date column', '', '09/01/2027\tI\tR'],
  ['dates in a title and a column', 'On 2027-01-09\nTrial,Date,By,i,r\n', 'N,2027-01-09,a,I,R'],
  ['headings of two lines', '"Angle of\nrefraction"\t"Angle of\nincidence"\n', 'R\tI'],
  ['notes of two lines', 'i,note,r\n', 'I,"first\nsecond",R'],
  ['a Markdown table', '| θ2 | θ1 |\n| --- | --- |\n', '| R | I |'],
  ['a message with labels', 'Here are my results\n', 'Trial N: i = I, r = R'],
  ['a message with arrows', '', 'N) I -> R'],
])('%s', (_format, prefix, template) => {
  test.each([[SCATTERED_READINGS], [PRECISE_READINGS], [READINGS_WITH_OUTLIER]])(
    'give the readings of table %#',
    readings => {
      const lines = readings.map(({ incidenceText: I, refractionText: R }, index) => {
        const values: Record<string, string> = {
          I,
          R,
          J: I.replace('.', ','),
          S: R.replace('.', ','),
          N: `${index + 1}`,
        };
        return template.replace(/[IRJSN]/g, key => values[key]!);
      });

      expect(readText(prefix + lines.join('\n'))).toMatchObject({
        readings,
        unreadableLines: [],
        question: null,
      });
    },
  );
});

test.each([
  '30, 45, 75, 60, 30\n20, 29, 41, 36, 42',
  'Angle of refraction 20 29 41 36 42\nIncidence 30 45 75 60 30',
])('reads the transposed table %j', text => {
  expect(readText(text)).toHaveProperty('readings', READINGS_WITH_OUTLIER);
});

test('ignores a code fence', () => {
  expect(readText('```\n30,20\n```')).toHaveProperty('readings', createReadings('30:20'));
});

test('converts columns that are headed as radians', () => {
  expect(readText('i (rad),r (rad)\n1,0.5')).toHaveProperty(
    'readings',
    createReadings('57.2958:28.6479'),
  );
});

test.each([
  ['20 30\n29 45', 'Which column is θ₁?'],
  ['30 20 21\n45 29 28', 'Which are θ₁ and θ₂?'],
  ['i,r 1,r 2\n30,20,21\n45,29,28', 'Which are θ₁ and θ₂?'],
  ['0.5 0.34\n0.71 0.48', 'Are these columns angles in degrees?'],
])('%j prompts %p', (text, expectedQuestion) => {
  expect(readText(text)).toHaveProperty('question', expect.stringContaining(expectedQuestion));
});

test.each([
  ['30,20\n45,2g\n60,36', 'Line 2', '45', '2g'],
  ['i,r\nabout 30,20\n45,29', 'Line 2', 'about 30', '20'],
  ['30\t#DIV/0!\n45\t29', 'Line 1', '30', '#DIV/0!'],
  ['3O,20\n45,29\n60,36', 'Line 1', '3O', '20'],
  ['30\t20\n\n45\t\n60\t36', 'Line 3', '45', ''],
  ['30 20\n45 29\n60 none', 'Line 3', '60', 'none'],
  ['30;20\n45;29-28\n60;36', 'Line 2', '45', '29-28?'],
  ['30 20\n45 2 9\n60 36', 'Line 2', '45 2 9', ''],
])(
  '%j has an unreadable %s, which keeps its text',
  (text, label, incidenceText, refractionText) => {
    expect(readText(text)).toMatchObject({
      unreadableLines: [{ label }],
      readings: expect.arrayContaining([{ incidenceText, refractionText, isExcluded: false }]),
    });
  },
);

test('a row of means is named and is not a reading', () => {
  expect(readText('1,30,20\n2,45,29\nMean,37.5,24.5')).toMatchObject({
    readings: createReadings('30:20 45:29'),
    textLines: [{ label: 'Line 3' }],
  });
});

test.each([
  ['a single column', '30\n45', 'No line has two angles'],
  ['commas of both kinds', '36,23,4\n57,32', 'Are they decimal commas?'],
  ['seven columns of angles', '10 20 30 40 50 60 70', 'Too many columns'],
  ['over-long text', '30 20\n'.repeat(10000), 'This text is too long'],
])('rejects %s', (_description, text, expectedMessage) => {
  expect(readText(text)).toMatchObject({ message: expect.stringContaining(expectedMessage) });
});

test('every row of any text is a reading or a named line', () => {
  const token = fc.constantFrom(
    '30',
    '4.5',
    '1',
    'i',
    'r',
    'note',
    ',',
    ';',
    ' ',
    '\t',
    '"',
    '\n',
    '\n',
  );

  fc.assert(
    fc.property(fc.string({ unit: token, size: 'medium' }), text => {
      const table = parseTable(text);
      const extraction = readText(text);
      return (
        table.kind === 'invalid' ||
        extraction.kind === 'invalid' ||
        extraction.readings.length + extraction.textLines.length === table.rows.length
      );
    }),
  );
});

describe('spreadsheet text', () => {
  test('pastes back as the same readings', () => {
    const readings = createReadings('0:0 30:20 45:29 30:42').map((reading, index) => ({
      ...reading,
      isExcluded: index === 3,
    }));

    const text = createSpreadsheetText(createTestPractical({ readings }));

    expect(readText(text)).toMatchObject({ readings, question: null });
  });

  test('has the index and its standard error in cells of their own', () => {
    expect(createSpreadsheetText(createTestPractical())).toContain(
      'Refractive index\t1.538\nStandard error\t0.0282\n',
    );
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the name %p', name => {
    expect(createSpreadsheetText(createTestPractical({ name })).split('\n')[0]).toBe(`"'${name}"`);
  });

  test('escapes a formula that was typed as an angle', () => {
    const readings = createReadings('=1+1:20');

    expect(createSpreadsheetText(createTestPractical({ readings }))).toContain(`"'=1+1"\t20`);
  });
});
