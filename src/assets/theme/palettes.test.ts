import { darkTheme, lightTheme } from './palettes';

function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('%s theme', (_, { colors, tones }) => {
  test.each(Object.entries(tones))(
    '%s text has 5:1 contrast on every surface',
    (_tone, { color }) => {
      const contrasts = [
        colors.background,
        colors.surface,
        colors.surfaceRaised,
      ].map((surface) => getContrast(color, surface));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(5);
    },
  );

  test.each(Object.entries(tones))(
    'white text has 4.7:1 contrast on the %s fill',
    (_tone, { fill }) => {
      expect(getContrast(colors.onFill, fill)).toBeGreaterThanOrEqual(4.7);
    },
  );
});
