import type { ColorToken } from './colors';

/** Background and foreground pairs with a contrast of at least 4.5 in both schemes. */
export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  primary: { background: 'primarySoft', foreground: 'onPrimarySoft' },
  secondary: { background: 'secondarySoft', foreground: 'onSecondarySoft' },
  reward: { background: 'rewardSoft', foreground: 'onRewardSoft' },
  success: { background: 'successSoft', foreground: 'success' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  primarySolid: { background: 'primary', foreground: 'onPrimary' },
  secondarySolid: { background: 'secondary', foreground: 'onSecondary' },
  rewardSolid: { background: 'featureLabel', foreground: 'onReward' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
} as const satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type Tone = keyof typeof TONES;

/** The background of a menu image, by the server's `tint`. */
export const MENU_TINTS = {
  beige: 'tintBeige',
  blue: 'tintBlue',
  pink: 'tintPink',
  green: 'tintGreen',
  yellow: 'tintYellow',
} as const satisfies Record<string, ColorToken>;

export type MenuTint = keyof typeof MENU_TINTS;

/** By a coupon's `source`: its gradient, the text colour on that gradient, and its tag. */
export const COUPON_SOURCE_STYLES = {
  stamp: { gradient: 'reward', color: 'onReward', tone: 'reward' },
  level: { gradient: 'feature', color: 'white', tone: 'secondary' },
  event: { gradient: 'event', color: 'white', tone: 'primary' },
} as const;
