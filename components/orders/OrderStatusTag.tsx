import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/shared';
import { ORDER_STATUS_TONES } from '@/constants/orders';
import type { OrderSummary } from '@/lib/api/orders';
import { getDisplayStatus } from '@/lib/orders/progress';

export default function OrderStatusTag({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(order);
  const tone = status === 'refunded' ? 'neutral' : ORDER_STATUS_TONES[status];
  return <Tag label={t(`orders.status.${status}`)} tone={tone} />;
}
