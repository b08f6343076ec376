import { useIsLargeText } from '@/hooks/shared/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/shared/useIsNarrowScreen';

/** False where a row with several lines of text needs the width of its icon or avatar. */
export function useHasRoomForRowIcon(): boolean {
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  return !isNarrowScreen && !isLargeText;
}
