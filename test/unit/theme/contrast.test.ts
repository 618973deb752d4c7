import {
  CANVAS_COLORS,
  computeTintColor,
  DARK_COLORS,
  LIGHT_COLORS,
  type ColorName,
} from '../../../src/component/theme/colors';
import { MATERIAL_CATEGORIES } from '../../../src/utils/materials/materialGroups';
import { computeContrastRatio } from '../../support/contrast';

const TEXT_COLORS: ColorName[] = [
  'text',
  'textMuted',
  'accentText',
  'refractionAngle',
  'danger',
  'success',
];
const BACKGROUNDS: ColorName[] = [
  'background',
  'surface',
  'surfaceRaised',
  'accentSurface',
  'dangerSurface',
  'successSurface',
];

const COLOR_PAIRS: ColorName[][] = [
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

describe.each(MATERIAL_CATEGORIES)('the strongest %s tint', category => {
  const background = computeTintColor({ category, refractiveIndex: 5 });

  test.each(['neutral', 'incidence', 'refraction', 'danger', 'success'] as const)(
    'gives a %s label a contrast of at least 4.5',
    tone => {
      expect(computeContrastRatio(CANVAS_COLORS[tone], background)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
