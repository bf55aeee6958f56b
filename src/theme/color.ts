function parseChannels(hex: string): number[] {
  return [1, 3, 5].map(index => parseInt(hex.slice(index, index + 2), 16));
}

/** Returns the opaque `#rrggbb` result of painting `overlay` on `base` at `opacity`. */
export function mixColors(base: string, overlay: string, opacity: number): string {
  const overlayChannels = parseChannels(overlay);
  const channels = parseChannels(base).map((channel, index) =>
    Math.round(channel + ((overlayChannels[index] ?? 0) - channel) * opacity),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function isDarkColor(hex: string): boolean {
  const [red = 0, green = 0, blue = 0] = parseChannels(hex);
  return 0.299 * red + 0.587 * green + 0.114 * blue < 80;
}
