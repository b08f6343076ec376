import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import OrderLineRow from '@/components/orders/OrderLineRow';
import OrderStatusTag from '@/components/orders/OrderStatusTag';
import {
  AmountText,
  BottomSheet,
  Button,
  ConfirmDialog,
  ErrorNotice,
  InlineNotice,
  KeyValueRow,
} from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useOrderRefund } from '@/hooks/staff/useBoardOrders';
import type { BoardOrder } from '@/lib/api/staff';
import { showToast } from '@/stores/toastStore';

interface ClosedOrderSheetProps {
  order: BoardOrder | undefined;
  onClose: () => void;
}

function OrderFigures({ order }: { order: BoardOrder }) {
  const { t } = useTranslation();
  const { formatWon, formatDateTime } = useFormatters();
  return (
    <View className="rounded-button bg-surface-muted px-4 py-3">
      <KeyValueRow label={t('staff.history.status')} value={<OrderStatusTag order={order} />} />
      <KeyValueRow label={t('staff.history.orderedAt')} value={formatDateTime(order.createdAt)} />
      {order.discount > 0 && (
        <KeyValueRow
          label={t('staff.history.discount')}
          value={formatWon(-order.discount)}
          valueColor="primary"
        />
      )}
      {order.cardAmount > 0 && (
        <KeyValueRow label={t('staff.history.cardAmount')} value={formatWon(order.cardAmount)} />
      )}
      {order.externalAmount > 0 && (
        <KeyValueRow
          label={t('staff.history.externalAmount')}
          value={formatWon(order.externalAmount)}
        />
      )}
      <KeyValueRow
        label={t('staff.history.total')}
        value={<AmountText amount={order.total} variant="numeralSm" />}
        isEmphasized
      />
    </View>
  );
}

function RefundButton({ order, onRefunded }: { order: BoardOrder; onRefunded: () => void }) {
  const { t } = useTranslation();
  const amount = useFormatters().formatWon(order.total);
  const [isConfirming, setIsConfirming] = useState(false);
  const refund = useOrderRefund(() => {
    showToast(t('staff.refund.done', { amount }));
    onRefunded();
  });

  return (
    <>
      <Button
        label={t('staff.refund.open', { amount })}
        variant="dangerSoft"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="corner-up-left"
        title={t('staff.refund.title', { pickupNo: order.pickupNo })}
        message={t('staff.refund.message', { amount })}
        confirmLabel={t('staff.refund.confirm')}
        isDestructive
        isLoading={refund.isPending}
        onConfirm={() => refund.mutate(order.id)}
        onClose={() => setIsConfirming(false)}
      >
        <ErrorNotice error={refund.error} />
      </ConfirmDialog>
    </>
  );
}

export default function ClosedOrderSheet({ order, onClose }: ClosedOrderSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={order !== undefined}
      onClose={onClose}
      title={t('staff.history.order', { pickupNo: order?.pickupNo })}
      subtitle={order && `${t(`orders.mode.${order.mode}`)} · ${order.nickname}`}
      footer={order?.isRefundable && <RefundButton order={order} onRefunded={onClose} />}
    >
      {order?.items.map((line, index) => (
        <OrderLineRow key={index} line={line} />
      ))}
      {order?.rejectionReason && (
        <InlineNotice
          tone="neutral"
          title={t('staff.reject.reason')}
          message={order.rejectionReason}
        />
      )}
      {order?.isTimedOut && (
        <InlineNotice tone="neutral" icon="clock" message={t('staff.history.timedOut')} />
      )}
      {order && <OrderFigures order={order} />}
    </BottomSheet>
  );
}
