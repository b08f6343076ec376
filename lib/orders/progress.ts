import type { OrderDetail, OrderStatus, OrderSummary, QueueEstimate } from '@/lib/api/orders';

const OPEN_STATUSES: OrderStatus[] = ['placed', 'accepted', 'ready', 'out_for_delivery'];

export type OrderOutcome = Pick<OrderSummary, 'status' | 'refundedAt'>;

interface ProgressStep {
  status: OrderStatus;
  state: 'done' | 'current' | 'pending' | 'failed';
  reachedAt: string | null;
}

export function isOrderOpen({ status }: { status: OrderStatus }): boolean {
  return OPEN_STATUSES.includes(status);
}

function isOrderAborted({ status }: { status: OrderStatus }): boolean {
  return status === 'cancelled' || status === 'rejected';
}

/** A refund leaves a finished order's status as it was, so the screens name it themselves. */
export function getDisplayStatus(order: OrderOutcome): OrderStatus | 'refunded' {
  return order.refundedAt && !isOrderAborted(order) ? 'refunded' : order.status;
}

export function getWaitMinutes({ waitSeconds }: QueueEstimate): number {
  return Math.max(1, Math.ceil(waitSeconds / 60));
}

function listExpectedSteps(order: OrderDetail): Omit<ProgressStep, 'state'>[] {
  const finishedAt = isOrderAborted(order) ? null : order.closedAt;
  const firstSteps = [
    { status: 'placed', reachedAt: order.createdAt },
    { status: 'accepted', reachedAt: order.acceptedAt },
  ] as const;
  const readyStep = { status: 'ready', reachedAt: order.readyAt } as const;
  if (order.mode !== 'delivery') {
    return [...firstSteps, readyStep, { status: 'completed', reachedAt: finishedAt }];
  }
  // A delivery may skip `ready`, so that step shows only once it has happened.
  return [
    ...firstSteps,
    ...(order.readyAt ? [readyStep] : []),
    { status: 'out_for_delivery', reachedAt: order.dispatchedAt },
    { status: 'delivered', reachedAt: finishedAt },
  ];
}

/** The order's timeline. A closed order lists only the steps that it reached. */
export function listProgressSteps(order: OrderDetail): ProgressStep[] {
  const isOpen = isOrderOpen(order);
  const steps = listExpectedSteps(order)
    .filter(({ reachedAt }) => isOpen || reachedAt)
    .map((step): ProgressStep => {
      if (isOpen && step.status === order.status) return { ...step, state: 'current' };
      return { ...step, state: step.reachedAt ? 'done' : 'pending' };
    });
  if (!isOrderAborted(order)) return steps;
  return [...steps, { status: order.status, state: 'failed', reachedAt: order.closedAt }];
}
