import {
  useInfiniteQuery,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/hooks/app/useApi';
import { useFallbackPollInterval } from '@/hooks/app/useConnection';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useStaffStoreId } from '@/hooks/app/useStaffStoreId';
import { hasErrorCode } from '@/lib/api/errors';
import { createKeysetOptions } from '@/lib/api/pagination';
import type { BoardOrder, OrderStatusChange } from '@/lib/api/staff';
import { showToast } from '@/stores/toastStore';

function getBoardKey(storeId: string | undefined) {
  return ['boardOrders', storeId];
}

/** The store's open orders, oldest first. It polls while live updates are down. */
export function useBoardOrders() {
  const api = useApi();
  const storeId = useStaffStoreId();
  return useQuery({
    queryKey: getBoardKey(storeId),
    queryFn: async () => (await api.staff.listOpenOrders(storeId)).items,
    refetchInterval: useFallbackPollInterval(),
    refetchOnWindowFocus: 'always',
    // Another store's messages are not received, so its board must not outlive its screen.
    gcTime: 0,
    meta: { topics: ['board'] },
  });
}

export function useClosedOrders(dayCount: number) {
  const api = useApi();
  const storeId = useStaffStoreId();
  return useInfiniteQuery({
    queryKey: ['closedOrders', storeId, dayCount],
    ...createKeysetOptions((cursor) => api.staff.listClosedOrders(storeId, dayCount, cursor)),
    staleTime: 0,
    meta: { topics: ['board'] },
  });
}

function replaceOrder(orders: BoardOrder[], changedOrder: BoardOrder): BoardOrder[] {
  return orders
    .map((order) => (order.id === changedOrder.id ? changedOrder : order))
    .filter((order) => order.closedAt === null);
}

/** `isPending` covers every change of the order, whether its card or the reject sheet sent it. */
export function useOrderStatusChange(orderId: string) {
  const { t } = useTranslation();
  const api = useApi();
  const storeId = useStaffStoreId();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const mutationKey = ['orderStatusChange', orderId];

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (change: OrderStatusChange) =>
      api.staff.changeOrderStatus(storeId, orderId, change),
    onSuccess(order) {
      queryClient.setQueryData<BoardOrder[]>(
        getBoardKey(storeId),
        (orders) => orders && replaceOrder(orders, order),
      );
      if (order.status === 'rejected')
        showToast(t('staff.reject.done', { pickupNo: order.pickupNo }));
    },
    onError(error) {
      if (hasErrorCode(error, 'INVALID_ORDER_STATUS'))
        showToast(t('staff.board.alreadyChanged'), 'info');
      else showToast(getErrorMessage(error), 'error');
      void queryClient.invalidateQueries({ queryKey: getBoardKey(storeId) });
    },
    meta: { topics: ['board'] },
  });
  const isPending = useIsMutating({ mutationKey }) > 0;
  return { changeStatus: mutate, isPending };
}

/** `onSuccess` runs even if a live update has already unmounted the refund's button. */
export function useOrderRefund(onSuccess: () => void) {
  const api = useApi();
  const storeId = useStaffStoreId();
  return useMutation({
    mutationFn: (orderId: string) => api.staff.refundOrder(storeId, orderId),
    onSuccess,
    meta: { topics: ['board'] },
  });
}
