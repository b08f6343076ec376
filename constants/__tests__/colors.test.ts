import { COLOR_TOKENS, type ColorToken } from '../colors';
import { TONES } from '../tones';

const MINIMUM_CONTRAST = 4.5;
const BACKGROUNDS: ColorToken[] = ['canvas', 'surface', 'surfaceMuted'];
const TEXT_COLORS: ColorToken[] = ['text', 'textMuted', 'primary', 'success', 'danger'];

const pairs = [
  ...Object.values(TONES),
  ...BACKGROUNDS.flatMap((background) =>
    TEXT_COLORS.map((foreground) => ({ background, foreground })),
  ),
];

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(['light', 'dark'] as const)(
  'every text colour is readable in the %s scheme',
  (scheme) => {
    const colors = COLOR_TOKENS[scheme];
    const unreadablePairs = pairs.filter(
      ({ background, foreground }) =>
        computeContrast(colors[background], colors[foreground]) < MINIMUM_CONTRAST,
    );
    expect(unreadablePairs).toEqual([]);
  },
);
