import { COVER_COLORS, COVER_TEXT_COLOR, DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from './colors';

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'warning', 'danger'];
const COLOR_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap((background) =>
    TEXT_COLORS.map((foreground) => [foreground, background]),
  ),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ['onAccent', 'accent'],
  ['text', 'highlight'],
  ['text', 'surfaceRaised'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(COVER_COLORS)('has a contrast of at least 4.5 for the title on a %s cover', (coverColor) => {
  expect(getContrastRatio(COVER_TEXT_COLOR, coverColor)).toBeGreaterThanOrEqual(4.5);
});
