const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function computeRelativeLuminance(color: string): number {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

/** Returns the WCAG 2 contrast ratio of two `#RRGGBB` colors, in [1, 21]. */
export function computeContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(computeRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
