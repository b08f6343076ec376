import type { ImageSource } from 'expo-image';

export const ARTWORK = {
  logo: require('@/assets/artwork/brand/logo-mark.webp'),
  logoWhite: require('@/assets/artwork/brand/logo-mark-white.webp'),
  bannerBackground: require('@/assets/artwork/backgrounds/banner.webp'),
  lockBackground: require('@/assets/artwork/backgrounds/lock.webp'),
  signInBackground: require('@/assets/artwork/backgrounds/sign-in.webp'),
  emptyCart: require('@/assets/artwork/states/empty-cart.webp'),
  noCards: require('@/assets/artwork/states/no-cards.webp'),
  noCoupons: require('@/assets/artwork/states/no-coupons.webp'),
  noResults: require('@/assets/artwork/states/no-results.webp'),
  offline: require('@/assets/artwork/states/offline.webp'),
  pickup: require('@/assets/artwork/modes/pickup.webp'),
  drive: require('@/assets/artwork/modes/drive-through.webp'),
  delivery: require('@/assets/artwork/modes/delivery.webp'),
  store: require('@/assets/artwork/modes/store.webp'),
  stampEmpty: require('@/assets/artwork/stamps/stamp-empty.webp'),
  stampFilled: require('@/assets/artwork/stamps/stamp-filled.webp'),
  stampReward: require('@/assets/artwork/stamps/stamp-reward.webp'),
  levelBasic: require('@/assets/artwork/badges/level-basic.webp'),
  levelGold: require('@/assets/artwork/badges/level-gold.webp'),
  levelVip: require('@/assets/artwork/badges/level-vip.webp'),
  latte: require('@/assets/artwork/drinks/latte-hot.webp'),
  yujaTea: require('@/assets/artwork/drinks/yuja-tea.webp'),
  einspanner: require('@/assets/artwork/drinks/einspanner.webp'),
  yakgwaCookie: require('@/assets/artwork/drinks/yakgwa-cookie.webp'),
};

export type ArtworkName = keyof typeof ARTWORK;

const CARD_ARTWORK: Record<string, ImageSource> = {
  'moon-jar': require('@/assets/artwork/cards/moon-jar.webp'),
  persimmon: require('@/assets/artwork/cards/persimmon.webp'),
  bojagi: require('@/assets/artwork/cards/bojagi.webp'),
  mountains: require('@/assets/artwork/cards/mountains.webp'),
  birthday: require('@/assets/artwork/cards/birthday.webp'),
  'thank-you': require('@/assets/artwork/cards/thank-you.webp'),
};

/** A design that the server added after this release is drawn as the moon jar. */
export function getCardArtwork(design: string): ImageSource | undefined {
  return CARD_ARTWORK[design] ?? CARD_ARTWORK['moon-jar'];
}
