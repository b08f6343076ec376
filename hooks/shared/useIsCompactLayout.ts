import { useIsLargeText } from './useIsLargeText';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/** True on a narrow screen or with large text, where a row must stack or drop its picture. */
export function useIsCompactLayout(): boolean {
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  return isNarrowScreen || isLargeText;
}
