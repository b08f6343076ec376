import Feather from '@expo/vector-icons/Feather';

/** One family per weight: Android does not select a weight within a font loaded at run time. */
const TEXT_FONTS = {
  'Pretendard-Medium': require('@/assets/fonts/Pretendard-Medium.otf'),
  'Pretendard-Bold': require('@/assets/fonts/Pretendard-Bold.otf'),
  'Pretendard-ExtraBold': require('@/assets/fonts/Pretendard-ExtraBold.otf'),
  'Epilogue-Bold': require('@/assets/fonts/Epilogue-Bold.ttf'),
  'Epilogue-ExtraBold': require('@/assets/fonts/Epilogue-ExtraBold.ttf'),
};

export type FontFamily = keyof typeof TEXT_FONTS;

/** The icon font loads at start too, so that the first screen is not drawn without its icons. */
export const FONT_SOURCES = { ...TEXT_FONTS, ...Feather.font };
