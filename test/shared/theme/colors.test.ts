import { COLORS } from '../../../src/shared/theme/colors';

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'accent',
  'success',
  'caution',
  'warning',
  'stale',
  'ground',
];

/** Text colour and background colour, as the components combine them. */
const TEXT_PAIRS = [
  ...['background', 'surface', 'radarFace'].flatMap(background =>
    TEXT_COLORS.map(text => [text, background]),
  ),
  ...['text', 'textSecondary', 'accent', 'stale'].map(text => [text, 'raised']),
  ...['accent', 'success', 'caution', 'warning', 'stale', 'ground'].map(
    fill => ['textOnFill', fill],
  ),
  ['text', 'primary'],
  ['text', 'warningFill'],
];

function listChannels(color) {
  return [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16));
}

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = listChannels(color)
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['day', 'night'])(
  'text has a contrast of 4.5:1 or more in the %s palette',
  palette => {
    const colors = COLORS[palette];

    expect(
      TEXT_PAIRS.filter(
        ([text, background]) =>
          computeContrast(colors[text], colors[background]) < 4.5,
      ),
    ).toEqual([]);
  },
);

test('no channel of a night colour exceeds 80%', () => {
  expect(
    Math.max(...Object.values(COLORS.night).flatMap(listChannels)),
  ).toBeLessThanOrEqual(0xcc);
});
