import { COMPANY_TRADES } from '../domain/trades';
import { darkColors, lightColors } from './colors';

const TONES = ['primary', 'accent', 'success', 'warning', 'danger', 'neutral'];
const TEXT_PAIRS = [
  ...['text', 'textMuted', ...TONES, ...COMPANY_TRADES].flatMap(token => [
    [token, 'card'],
    [token, 'background'],
  ]),
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onHeaderMuted', 'header'],
];

/** Returns the WCAG relative luminance of a #RRGGBB color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)(
    'has a contrast of 4.5 for %s on %s',
    (foreground, background) => {
      const luminances = [
        getLuminance(colors[foreground]),
        getLuminance(colors[background]),
      ];

      expect(
        (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
