import {
  CANVAS_COLORS,
  computeTintColor,
  DARK_COLORS,
  LIGHT_COLORS,
} from '../../../src/component/theme/colors';
import { computeContrastRatio } from '../../support/contrast';

const TEXT_COLORS = ['text', 'textMuted', 'accentText', 'refractionAngle', 'danger', 'success'];
const BACKGROUNDS = [
  'background',
  'surface',
  'surfaceRaised',
  'accentSurface',
  'dangerSurface',
  'successSurface',
];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(textColor => BACKGROUNDS.map(background => [textColor, background])),
  ['onAccent', 'accent'],
  ['background', 'text'],
  ['surface', 'danger'],
];

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s theme', (_scheme, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (textColor, background) => {
    expect(computeContrastRatio(colors[textColor], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

describe.each(['Gas', 'Liquid', 'Glass', 'Crystal', 'Semiconductor', 'Polymer', 'Custom'])(
  'the strongest %s tint',
  category => {
    const background = computeTintColor({ category, refractiveIndex: 5 });

    test.each(['neutral', 'incidence', 'refraction', 'danger', 'success'])(
      'gives a %s label a contrast of at least 4.5',
      tone => {
        expect(computeContrastRatio(CANVAS_COLORS[tone], background)).toBeGreaterThanOrEqual(4.5);
      },
    );
  },
);
