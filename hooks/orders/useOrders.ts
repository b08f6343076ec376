import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useFallbackPollInterval } from '@/hooks/app/useConnection';
import type { OrderDetail } from '@/lib/api/orders';
import { createKeysetOptions } from '@/lib/api/pagination';
import { isOrderOpen } from '@/lib/orders/progress';

/** Other members' orders move the queue, and no message announces that. */
export const QUEUE_POLL_INTERVAL_MS = 30_000;

const getOrderKey = (orderId: string) => ['orders', orderId];

export function useOrder(orderId: string) {
  const api = useApi();
  const fallbackInterval = useFallbackPollInterval();
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => api.orders.getOrder(orderId),
    staleTime: 0,
    refetchInterval: ({ state: { data: order } }) => {
      if (order && !isOrderOpen(order)) return false;
      return fallbackInterval || (order?.queue ? QUEUE_POLL_INTERVAL_MS : false);
    },
    meta: { topics: ['order'] },
  });
}

export function useOrderHistory() {
  const api = useApi();
  const fallbackInterval = useFallbackPollInterval();
  return useInfiniteQuery({
    queryKey: ['orders'],
    ...createKeysetOptions(api.orders.listOrders),
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some(isOrderOpen) ? fallbackInterval : false,
    meta: { topics: ['order'] },
  });
}

function useOrderMutation(mutationFn: (orderId: string) => Promise<OrderDetail>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (order) => queryClient.setQueryData(getOrderKey(order.id), order),
    // A refusal means that the store changed the order first.
    onError: (_error, orderId) => {
      void queryClient.invalidateQueries({ queryKey: getOrderKey(orderId) });
    },
    meta: { topics: ['order', 'card', 'coupon'] },
  });
}

export function useCancelOrder() {
  return useOrderMutation(useApi().orders.cancelOrder);
}

export function useReportArrival() {
  return useOrderMutation(useApi().orders.reportArrival);
}
