function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${opacity})`;
}

/** Returns the opaque `#RRGGBB` result of drawing `foreground` at `opacity` over `background`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map((channel, index) =>
    Math.round(channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function computeLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio, in [1, 21]. */
export function computeContrastRatio(first: string, second: string): number {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
