export const SCREEN_MARGIN = 20;
export const TAB_BAR_HEIGHT = 64;
/** How far the Pay button rises above the tab bar. */
export const PAY_BUTTON_RISE = 24;
/** Width over height of an ID-1 card. */
export const CARD_ASPECT_RATIO = 1.586;

/** Room under the focused field for its error message. */
export const FOCUSED_FIELD_MARGIN = 48;
