import type { RefreshControlProps } from 'react-native';

import { useColorTokens } from './useColorTokens';
import { usePendingAction } from './usePendingAction';

/** The spinner shows for a pull only, not for a refetch that a push or a poll started. */
export function useRefreshControlProps(
  onRefresh: (() => unknown) | undefined,
): RefreshControlProps {
  const colors = useColorTokens();
  const { isPending, runAction } = usePendingAction(onRefresh);
  return {
    refreshing: isPending,
    onRefresh: runAction,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
