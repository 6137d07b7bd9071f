import { DARK_COLORS, LIGHT_COLORS } from './tokens';

const TEXT_ROLES = ['text', 'muted', 'primary', 'seal', 'success', 'warning', 'danger'] as const;

function computeLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [computeLuminance(firstColor) + 0.05, computeLuminance(secondColor) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  test.each(TEXT_ROLES)('%s has a contrast of at least 7:1 on page and surface', (role) => {
    const contrasts = [colors.page, colors.surface].map((background) =>
      computeContrast(colors[role], background),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(7);
  });
});
