import { THEME_COLORS } from './theme';

/** WCAG 2 relative luminance of a six-digit hex color. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = [
  'text',
  'body',
  'secondary',
  'accent',
  'error',
  'success',
  'pace',
  'time',
  'energy',
  'cadence',
  'power',
  'snow',
];

describe.each(Object.entries(THEME_COLORS))('%s theme', (_scheme, colors) => {
  it.each([
    ...TEXT_TOKENS.flatMap((token) => [
      [token, 'page'],
      [token, 'surface'],
    ]),
    ['onPrimary', 'primary'],
    ['accent', 'primaryTint'],
    ['body', 'track'],
    ['body', 'sunken'],
    ['onRaised', 'raised'],
    ['secondary', 'selectedRow'],
    ['noticeText', 'noticeFill'],
    ['noticeText', 'gapFill'],
    ['accent', 'noticeFill'],
    ['success', 'successFill'],
    ['errorText', 'errorFill'],
  ])('has a contrast of 4.5 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('makes a selected segment lighter than its track', () => {
    expect(getLuminance(colors.raised)).toBeGreaterThan(getLuminance(colors.sunken));
  });
});
