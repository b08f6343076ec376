import { useWindowDimensions } from 'react-native';

import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';

/** True when the phone's font size is large enough that a row of texts should become a column. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > FIXED_BOX_FONT_SCALE;
}
