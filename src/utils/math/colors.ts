/** Returns the red, green and blue channels, each in [0, 255], of a `#RRGGBB` color. */
function parseChannels(color: string): number[] {
  return [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16));
}

function formatChannel(channel: number): string {
  return Math.round(channel).toString(16).padStart(2, '0').toUpperCase();
}

/** Interpolates two `#RRGGBB` colors. A `fraction` of 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const toChannels = parseChannels(to);
  const channels = parseChannels(from).map(
    (channel, index) => channel + ((toChannels[index] ?? 0) - channel) * fraction,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** Converts `#RRGGBB` to `#RRGGBBAA`. `opacity` is in [0, 1]. */
export function applyOpacity(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}
