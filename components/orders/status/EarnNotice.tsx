import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/shared';
import type { OrderDetail } from '@/lib/api/orders';

/** What the order earned or will earn, or why it earns nothing. */
export default function EarnNotice({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  if (order.noEarnReason) {
    return <InlineNotice message={t(`orders.earn.reason.${order.noEarnReason}`)} />;
  }
  const handover = order.mode === 'delivery' ? 'delivery' : 'collection';
  const message = order.earnedCount
    ? t('orders.earn.done', { count: order.earnedCount })
    : t(`orders.earn.pending.${handover}`, { unitCount: order.rewardUnitCount });
  return <InlineNotice tone="reward" icon="award" message={message} />;
}
