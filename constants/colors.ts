/**
 * The theme's colours; `tailwind.config.js` derives its classes from them. Those of the app icon
 * and the splash screen are JSON, because `app.config.js` cannot load TypeScript.
 */
import nativeColors from './nativeColors.json';

// Tone numbers are CIELAB lightness. Components read the semantic tokens below, never a tone.
const orange = {
  10: '#3A0A02',
  40: '#AA3600',
  45: nativeColors.primary,
  70: '#FF8C5A',
  80: '#FFB695',
  90: '#FEDBCB',
  95: '#FFEDE5',
} as const;

const indigo = {
  10: '#10193D',
  20: '#212D5B',
  30: '#35447A',
  70: '#98AADF',
  80: '#B8C6EF',
  90: '#D8E2FE',
  95: '#EBF1FF',
} as const;

const gold = {
  10: '#2D1600',
  30: '#663E01',
  80: '#F4BE4F',
  90: '#FDDFA1',
  95: '#FFEFCD',
} as const;

const neutral = {
  5: nativeColors.darkCanvas,
  10: '#211A15',
  20: '#362F2A',
  40: '#655D57',
  50: '#7D766F',
  60: '#978F88',
  70: '#B1AAA2',
  90: '#E8E1D9',
  95: '#F5F0EA',
  98: '#FCF9F5',
  100: '#FFFFFF',
} as const;

/** Colours on artwork and gradients, which look the same in both schemes. */
const fixedColors = {
  white: neutral[100],
  ink: neutral[5],
  scrim: '#150D08',
  feature: indigo[10],
  featureLabel: gold[90],
  reward: gold[80],
  onReward: gold[10],
};

const lightColors = {
  ...fixedColors,
  canvas: nativeColors.lightCanvas,
  surface: neutral[100],
  surfaceMuted: neutral[95],
  border: neutral[90],
  borderStrong: neutral[60],
  text: neutral[10],
  textMuted: neutral[40],
  primary: orange[45],
  onPrimary: neutral[100],
  primarySoft: orange[95],
  onPrimarySoft: orange[40],
  secondary: indigo[20],
  onSecondary: neutral[100],
  secondarySoft: indigo[95],
  onSecondarySoft: indigo[30],
  rewardSoft: gold[95],
  onRewardSoft: gold[30],
  success: '#14695F',
  successSoft: '#DFF3EF',
  danger: '#B0173F',
  dangerSoft: '#FFEAEE',
  inverse: neutral[10],
  onInverse: neutral[98],
  tintBeige: '#F8EBDB',
  tintBlue: '#EAEEFA',
  tintPink: '#FDE8E4',
  tintGreen: '#EBF1E0',
  tintYellow: '#FDF1D2',
};

export type ColorSchemeName = 'light' | 'dark';
export type ColorToken = keyof typeof lightColors;
export type ColorTokens = Record<ColorToken, string>;

const darkColors: ColorTokens = {
  ...fixedColors,
  canvas: neutral[5],
  surface: '#221D19',
  surfaceMuted: neutral[20],
  border: '#3D3631',
  borderStrong: neutral[50],
  text: neutral[95],
  textMuted: neutral[70],
  primary: orange[70],
  onPrimary: orange[10],
  primarySoft: '#42200F',
  onPrimarySoft: orange[80],
  secondary: indigo[80],
  onSecondary: indigo[10],
  secondarySoft: '#232A47',
  onSecondarySoft: indigo[80],
  rewardSoft: '#3A2B0E',
  onRewardSoft: gold[80],
  success: '#7FD6C7',
  successSoft: '#14332F',
  danger: '#FF9DAF',
  dangerSoft: '#451722',
  inverse: neutral[95],
  onInverse: neutral[10],
  tintBeige: '#463B33',
  tintBlue: '#394062',
  tintPink: '#4E3536',
  tintGreen: '#39412F',
  tintYellow: '#4C4027',
};

export const COLOR_TOKENS: Record<ColorSchemeName, ColorTokens> = {
  light: lightColors,
  dark: darkColors,
};

export const GRADIENTS = {
  feature: [indigo[30], '#161E4C'],
  pay: ['#EE6A2A', '#B8380B'],
  event: [orange[45], '#8E2A06'],
  reward: ['#FFE9AE', gold[80]],
  progress: [gold[80], '#EE6A2A'],
  avatar: [indigo[90], orange[90]],
} as const;

export type GradientName = keyof typeof GRADIENTS;

export const CONFETTI_COLORS = [orange[70], gold[80], indigo[70], darkColors.danger] as const;

export type ShadowName = 'card' | 'floating' | 'primary' | 'cardFace';

const darkOutline = `0 0 0 1px ${darkColors.border}`;

/** `boxShadow` values. A shadow is invisible on the dark canvas, so an outline replaces it. */
export const SHADOWS: Record<ColorSchemeName, Record<ShadowName, string | undefined>> = {
  light: {
    card: '0 1px 2px #3A200A0A, 0 6px 18px #3A200A0F',
    floating: '0 2px 6px #3A200A14, 0 12px 32px #3A200A24',
    primary: '0 6px 16px #C4400F47',
    cardFace: '0 12px 26px #1A103033',
  },
  dark: { card: darkOutline, floating: darkOutline, primary: undefined, cardFace: darkOutline },
};

/** For fades: the keyword `transparent` is black, which would turn a gradient grey on iOS. */
export function makeTransparent(hexColor: string): string {
  return `${hexColor}00`;
}

function convertToChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

/** Returns the CSS variables behind the colour classes, such as `--on-primary: 255 255 255`. */
export function createColorVariables(scheme: ColorSchemeName): Record<string, string> {
  return Object.fromEntries(
    Object.entries(COLOR_TOKENS[scheme]).map(([token, hexColor]) => [
      `--${token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`,
      convertToChannels(hexColor),
    ]),
  );
}
