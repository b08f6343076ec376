import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { OrderDetail } from '@/lib/api/orders';
import { formatPaymentMethod } from '@/lib/cards/paymentMethods';

/** Where each share of a cancelled, rejected or refunded order went. */
export default function RefundNotice({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const sentences = [
    order.cardAmount > 0 &&
      t('orders.receipt.refund.card', { amount: formatWon(order.cardAmount) }),
    order.payment &&
      t('orders.receipt.refund.external', {
        amount: formatWon(order.externalAmount),
        method: formatPaymentMethod(order.payment),
      }),
    order.coupon && t('orders.receipt.refund.coupon'),
    order.earnedCount > 0 && t('orders.receipt.refund.rewards'),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return <InlineNotice tone="success" icon="rotate-ccw" message={sentences.join('\n')} />;
}
