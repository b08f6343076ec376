import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import OrderLineRow from '@/components/orders/OrderLineRow';
import { AmountText, Divider, KeyValueRow, SurfaceCard } from '@/components/shared';
import { useCardName } from '@/hooks/cards/useCardName';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { OrderDetail } from '@/lib/api/orders';
import { formatPaymentMethod } from '@/lib/cards/paymentMethods';

/** The lines of an order, and what each source paid. */
export default function OrderReceipt({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { formatWon, getLocalizedText } = useFormatters();
  const getCardName = useCardName();
  const { coupon, card, payment } = order;
  return (
    <SurfaceCard className="gap-3">
      {order.items.map((line, index) => (
        <OrderLineRow key={index} line={line} />
      ))}
      <Divider />
      <View className="-my-1">
        {coupon && (
          <KeyValueRow
            label={getLocalizedText(coupon, 'name')}
            value={formatWon(-order.discount)}
            valueColor="primary"
          />
        )}
        {card && <KeyValueRow label={getCardName(card)} value={formatWon(order.cardAmount)} />}
        {payment && (
          <KeyValueRow
            label={formatPaymentMethod(payment)}
            value={formatWon(order.externalAmount)}
          />
        )}
        <KeyValueRow
          isEmphasized
          label={t('orders.receipt.total')}
          value={<AmountText amount={order.total} />}
        />
      </View>
    </SurfaceCard>
  );
}
