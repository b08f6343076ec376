import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 740;

/** True where a large drawing would push a barcode or a button out of view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
