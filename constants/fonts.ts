/** One family per weight: Android does not select a weight within a font loaded at run time. */
export const FONT_SOURCES = {
  'Pretendard-Medium': require('@/assets/fonts/Pretendard-Medium.otf'),
  'Pretendard-Bold': require('@/assets/fonts/Pretendard-Bold.otf'),
  'Pretendard-ExtraBold': require('@/assets/fonts/Pretendard-ExtraBold.otf'),
  'Epilogue-Bold': require('@/assets/fonts/Epilogue-Bold.ttf'),
  'Epilogue-ExtraBold': require('@/assets/fonts/Epilogue-ExtraBold.ttf'),
};
