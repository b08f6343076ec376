import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useStaffStoreId } from '@/hooks/app/useStaffStoreId';
import type { Schema } from '@/lib/api/types';
import { showToast } from '@/stores/toastStore';

/** Opening hours and a pause end with no message from the server. */
const STATE_POLL_INTERVAL_MS = 60_000;

function getStoreKey(storeId: string | undefined) {
  return ['consoleStore', storeId];
}

/** The console's store, with its pause and its sold-out items. */
export function useConsoleStore() {
  const api = useApi();
  const storeId = useStaffStoreId();
  return useQuery({
    queryKey: getStoreKey(storeId),
    queryFn: () => api.staff.getStoreState(storeId),
    refetchInterval: STATE_POLL_INTERVAL_MS,
    meta: { topics: ['store', 'menu'] },
  });
}

function useStoreMutation<Variables>(
  sendChange: (storeId: string | undefined, variables: Variables) => Promise<Schema<'StoreState'>>,
) {
  const storeId = useStaffStoreId();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    // Each response is the whole state, so the changes are sent one at a time, in order.
    scope: { id: 'consoleStore' },
    mutationFn: (variables: Variables) => sendChange(storeId, variables),
    onSuccess: (state) => queryClient.setQueryData(getStoreKey(storeId), state),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}

export function useSoldOutChange(menuItemId: string) {
  const api = useApi();
  return useStoreMutation((storeId, isSoldOut: boolean) =>
    api.staff.setSoldOut(storeId, menuItemId, isSoldOut),
  );
}

export function useCardExclusionChange() {
  return useStoreMutation(useApi().staff.setCardExcluded);
}

/** Pauses new orders for a number of minutes, or resumes them for null. */
export function usePauseChange() {
  const api = useApi();
  return useStoreMutation((storeId, minutes: number | null) =>
    minutes === null ? api.staff.resumeOrders(storeId) : api.staff.pauseOrders(storeId, minutes),
  );
}
