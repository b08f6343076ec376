import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, InlineNotice } from '@/components/shared';
import { useReportArrival } from '@/hooks/orders/useOrders';
import type { OrderDetail } from '@/lib/api/orders';

export default function ArrivalButton({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const arrival = useReportArrival();
  if (order.arrivedAt) {
    const message = t('orders.progress.arrival.reported', { plate: order.plate });
    return <InlineNotice tone="success" icon="check-circle" message={message} />;
  }
  return (
    <>
      <ErrorNotice error={arrival.error} />
      <Button
        label={t('orders.progress.arrival.action')}
        icon="navigation"
        isLoading={arrival.isPending}
        onPress={() => arrival.mutate(order.id)}
      />
    </>
  );
}
