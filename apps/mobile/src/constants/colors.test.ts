import { THEMES } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/[0-9A-F]{2}/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combine = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...combine(['onSurface', 'onSurfaceVariant', 'primary', 'error'], ['background', 'surface', 'primaryContainer']),
  ...combine(['onInverseSurface', 'inversePrimary'], ['inverseSurface']),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['error', 'errorContainer'],
];

describe.each(Object.values(THEMES))('the $scheme theme', ({ colors, ratingColors }) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('a control outline on %s has a contrast of 3', (background) => {
    expect(getContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });

  describe.each(Object.entries(ratingColors))('the %s rating band', (_, { track, container, text }) => {
    test.each([container, colors.surface])('has a text contrast of 4.5 on %s', (background) => {
      expect(getContrast(text, background)).toBeGreaterThanOrEqual(4.5);
    });

    test('has a track contrast of 3', () => {
      expect(getContrast(track, colors.surface)).toBeGreaterThanOrEqual(3);
    });
  });
});
