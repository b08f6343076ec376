import { useTranslation } from 'react-i18next';

import ArrivalButton from '@/components/orders/status/ArrivalButton';
import CancelOrderButton from '@/components/orders/status/CancelOrderButton';
import EarnNotice from '@/components/orders/status/EarnNotice';
import OrderFacts from '@/components/orders/status/OrderFacts';
import OrderHero from '@/components/orders/status/OrderHero';
import OrderReceipt from '@/components/orders/status/OrderReceipt';
import OrderTimeline from '@/components/orders/status/OrderTimeline';
import QueueCard from '@/components/orders/status/QueueCard';
import RefundNotice from '@/components/orders/status/RefundNotice';
import { Button, QueryView, Screen, ScreenHeader, Skeleton } from '@/components/shared';
import { useOrder } from '@/hooks/orders/useOrders';
import { useReadyHaptic } from '@/hooks/orders/useReadyHaptic';
import { useReorder } from '@/hooks/orders/useReorder';
import type { OrderDetail } from '@/lib/api/orders';
import { isOrderOpen } from '@/lib/orders/progress';
import type { RootScreenProps } from '@/types/navigation';

const SKELETON = (
  <>
    <Skeleton className="h-[220px] rounded-panel" />
    <Skeleton className="h-52 rounded-card" />
    <Skeleton className="h-40 rounded-card" />
  </>
);

function OrderSections({ order }: { order: OrderDetail }) {
  return (
    <>
      <OrderHero order={order} />
      {order.queue && <QueueCard queue={order.queue} />}
      {order.refundedAt && <RefundNotice order={order} />}
      <OrderTimeline order={order} />
      {order.status === 'placed' && <CancelOrderButton orderId={order.id} />}
      <OrderReceipt order={order} />
      {!order.refundedAt && <EarnNotice order={order} />}
      <OrderFacts order={order} />
    </>
  );
}

/** An open order's live progress, and a closed order's receipt. */
export default function OrderStatusScreen({ route }: RootScreenProps<'OrderStatus'>) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  const reorder = useReorder();
  useReadyHaptic(query.data?.status);

  const order = query.data;
  const isClosed = order !== undefined && !isOrderOpen(order);
  const title = isClosed ? t('orders.progress.closedTitle') : t('orders.progress.title');
  const footer = isClosed ? (
    <Button label={t('orders.history.reorder')} icon="repeat" onPress={() => reorder(order)} />
  ) : (
    order?.mode === 'drive' && <ArrivalButton order={order} />
  );
  return (
    <Screen
      header={<ScreenHeader isClose title={title} />}
      footer={footer}
      onRefresh={query.refetch}
      className="gap-3"
    >
      <QueryView query={query} skeleton={SKELETON}>
        {(loadedOrder) => <OrderSections order={loadedOrder} />}
      </QueryView>
    </Screen>
  );
}
