import type { Size, Viewport } from '../../types/geometry';
import type { LabelVariant } from '../../types/scene';

const LINE_HEIGHT_EM = 1.3;
const FONT_RATIOS = { caption: 11 / 13, name: 1, value: 15 / 13, banner: 1 };
/** The space around a banner's text, including its icon. */
const BANNER_PADDING_EM: Size = { width: 2.7, height: 1.1 };

/** Upper bounds of the advance widths of Inter SemiBold, in em. The first match applies. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[ .,:ijlI]/, 0.3],
  [/[frt()°₁₂₃]/, 0.47],
  [/[mwMW%]/, 1.03],
  [/[a-z]/, 0.62],
  [/[\dθ=−×]/, 0.68],
  [/[ -\u04FF]/, 0.78],
];
/** Emoji and ideographs. */
const WIDE_CHARACTER_WIDTH = 1.4;

/** Every move of a drag measures every label again. */
const characterWidthCache = new Map<string, number>();

function getCharacterWidth(character: string): number {
  let widthEm = characterWidthCache.get(character);
  if (widthEm === undefined) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    widthEm = match?.[1] ?? WIDE_CHARACTER_WIDTH;
    characterWidthCache.set(character, widthEm);
  }
  return widthEm;
}

export function getLabelFontSize(variant: LabelVariant, { labelFontSize }: Viewport): number {
  return Math.round(labelFontSize * FONT_RATIOS[variant]);
}

/** Estimates a label's size, because a native measurement would arrive a frame too late. */
export function estimateLabelSize(text: string, variant: LabelVariant, viewport: Viewport): Size {
  const padding = variant === 'banner' ? BANNER_PADDING_EM : { width: 0, height: 0 };
  let widthEm = padding.width;
  for (const character of text) {
    widthEm += getCharacterWidth(character);
  }
  const fontSize = getLabelFontSize(variant, viewport);
  return {
    width: Math.ceil(widthEm * fontSize),
    height: Math.ceil((LINE_HEIGHT_EM + padding.height) * fontSize),
  };
}
