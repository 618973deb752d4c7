import { getChipColors } from '../../../src/component/materials/chipColors';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/component/theme/colors';
import { MATERIAL_CATEGORIES } from '../../../src/utils/materials/materialGroups';
import { computeContrastRatio } from '../../support/contrast';

describe.each([
  { scheme: 'dark', colors: DARK_COLORS },
  { scheme: 'light', colors: LIGHT_COLORS },
] as const)('in the $scheme theme', theme => {
  test.each(MATERIAL_CATEGORIES)('the %s chip has a contrast of at least 4.5', category => {
    const { text, background } = getChipColors(category, theme);

    expect(computeContrastRatio(text, background)).toBeGreaterThanOrEqual(4.5);
  });
});
