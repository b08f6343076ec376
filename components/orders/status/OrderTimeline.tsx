import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { type IconName, SurfaceCard, Timeline } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { OrderDetail, OrderStatus } from '@/lib/api/orders';
import { listProgressSteps } from '@/lib/orders/progress';

const CURRENT_STEP_ICONS: Partial<Record<OrderStatus, IconName>> = {
  placed: 'send',
  accepted: 'coffee',
  ready: 'bell',
  out_for_delivery: 'truck',
};

function getStatusHint(t: TFunction, order: OrderDetail): string | undefined {
  switch (order.status) {
    case 'placed':
    case 'accepted':
    case 'out_for_delivery':
      return t(`orders.progress.hint.${order.status}`);
    case 'ready':
      return t(`orders.progress.hint.${order.mode}`);
    case 'rejected':
      return order.rejectionReason ?? undefined;
    case 'cancelled':
      return order.isTimedOut ? t('orders.progress.hint.timedOut') : undefined;
    default:
      return undefined;
  }
}

export default function OrderTimeline({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const steps = listProgressSteps(order).map(({ status, state, reachedAt }) => ({
    state,
    title: t(`orders.status.${status}`),
    description: status === order.status ? getStatusHint(t, order) : undefined,
    time: reachedAt ? formatTime(reachedAt) : undefined,
    icon: CURRENT_STEP_ICONS[status],
  }));
  return (
    <SurfaceCard>
      <Timeline steps={steps} />
    </SurfaceCard>
  );
}
