/** Durations in milliseconds. */
export const DURATIONS = {
  press: 100,
  fade: 150,
  overlay: 200,
  shake: 240,
  stamp: 280,
  stampStagger: 80,
  countUp: 500,
  shimmer: 1200,
  skeletonDelay: 150,
  toast: 3000,
  longToast: 5000,
  bannerInterval: 5000,
} as const;

export const SHEET_SPRING = { damping: 24, stiffness: 260, mass: 1, overshootClamping: true };

/** A style for an animated component whose colours or opacity show a selection. */
export const SELECTION_FADE = {
  transitionProperty: ['backgroundColor', 'borderColor', 'color', 'opacity'],
  transitionDuration: `${DURATIONS.fade}ms`,
};
