import type { BoardOrder } from '@/lib/api/staff';

export type ForwardStatus = 'accepted' | 'ready' | 'out_for_delivery' | 'completed' | 'delivered';
export type BoardFilter = 'all' | 'placed' | 'accepted' | 'ready';

export const BOARD_FILTERS: readonly BoardFilter[] = ['all', 'placed', 'accepted', 'ready'];

type Steps = Partial<Record<BoardOrder['status'], ForwardStatus[]>>;

const COLLECTION_STEPS: Steps = { placed: ['accepted'], accepted: ['ready'], ready: ['completed'] };
const DELIVERY_STEPS: Steps = {
  placed: ['accepted'],
  accepted: ['ready', 'out_for_delivery'],
  ready: ['out_for_delivery'],
  out_for_delivery: ['delivered'],
};

/** The statuses that staff can move `order` to, the usual one first. */
export function listNextStatuses(order: BoardOrder): ForwardStatus[] {
  return (order.mode === 'delivery' ? DELIVERY_STEPS : COLLECTION_STEPS)[order.status] ?? [];
}

/** An order that is out for delivery is listed with the ready ones. */
export function filterOrders(orders: readonly BoardOrder[], filter: BoardFilter): BoardOrder[] {
  return orders.filter(
    ({ status }) =>
      filter === 'all' || filter === (status === 'out_for_delivery' ? 'ready' : status),
  );
}

/** What staff must be alerted to between two loads of the board. */
export function findBoardAlerts(
  previousOrders: readonly BoardOrder[],
  orders: readonly BoardOrder[],
) {
  const previousById = new Map(previousOrders.map((order) => [order.id, order]));
  return {
    newOrders: orders.filter(({ id, status }) => status === 'placed' && !previousById.has(id)),
    arrivals: orders.filter(({ id, arrivedAt }) => arrivedAt && !previousById.get(id)?.arrivedAt),
  };
}
