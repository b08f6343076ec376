import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/shared';
import { ORDER_STATUS_TONES } from '@/constants/orders';
import { getDisplayStatus, type OrderOutcome } from '@/lib/orders/progress';

export default function OrderStatusTag({ order }: { order: OrderOutcome }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(order);
  const tone = status === 'refunded' ? 'neutral' : ORDER_STATUS_TONES[status];
  return <Tag label={t(`orders.status.${status}`)} tone={tone} />;
}
