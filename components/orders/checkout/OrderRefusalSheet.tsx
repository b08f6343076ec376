import { useTranslation } from 'react-i18next';

import { KeyValueRow, RefusalSheet } from '@/components/shared';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { type Fix, useCartFix } from '@/hooks/orders/useCartFix';
import { useFinishCheckout } from '@/hooks/orders/usePlaceOrder';
import { useFormatters } from '@/hooks/shared/useFormatters';
import {
  getNumberDetail,
  hasErrorCode,
  isConnectionError,
  isRefusedAfterCharge,
} from '@/lib/api/errors';
import { findUnconfirmedOrderId } from '@/lib/orders/checkout';

import type { CheckoutSheet } from './checkoutSheet';

interface OrderRefusalSheetProps {
  /** The sheet is closed while it is null. */
  error: Error | null;
  /** The total that the member agreed to in the refused order. */
  expectedTotal: number | undefined;
  canTopUp: boolean;
  onPay: (total: number) => void;
  onOpenSheet: (sheet: CheckoutSheet) => void;
  onClose: () => void;
}

function usePaymentFix({ error, canTopUp, onOpenSheet }: OrderRefusalSheetProps): Fix | undefined {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'PAYMENT_DECLINED', 'PAYMENT_TIMEOUT')) {
    return { label: t('orders.fix.changeMethod'), onPress: () => onOpenSheet('paymentMethod') };
  }
  if (canTopUp && hasErrorCode(error, 'INSUFFICIENT_BALANCE')) {
    return { label: t('orders.shortfall.sheetTitle'), onPress: () => onOpenSheet('topup') };
  }
  if (hasErrorCode(error, 'INSUFFICIENT_BALANCE', 'CARD_FROZEN', 'CARD_CLOSED')) {
    return { label: t('orders.fix.changeCard'), onPress: () => onOpenSheet('card') };
  }
  return undefined;
}

function useRefusalContent(props: OrderRefusalSheetProps) {
  const { error, expectedTotal = 0, onPay } = props;
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const message = useErrorMessage()(error);
  const finishCheckout = useFinishCheckout();
  const cartFix = useCartFix(error);
  const paymentFix = usePaymentFix(props);
  const orderId = findUnconfirmedOrderId(error);
  const total = hasErrorCode(error, 'PRICE_CHANGED') ? getNumberDetail(error, 'total') : undefined;

  if (orderId) {
    return {
      icon: 'check-circle' as const,
      title: t('orders.refusal.alreadyPlacedTitle'),
      message: t('orders.refusal.alreadyPlacedMessage'),
      fix: { label: t('orders.fix.openOrder'), onPress: () => finishCheckout(orderId) },
    };
  }
  if (total !== undefined) {
    return {
      icon: 'tag' as const,
      title: t('orders.refusal.priceTitle'),
      message: t('orders.refusal.priceMessage'),
      fix: {
        label: t('orders.fix.pay', { amount: formatWon(total) }),
        onPress: () => onPay(total),
      },
      children: (
        <>
          <KeyValueRow label={t('orders.refusal.oldTotal')} value={formatWon(expectedTotal)} />
          <KeyValueRow
            label={t('orders.refusal.newTotal')}
            value={formatWon(total)}
            valueColor="primary"
          />
        </>
      ),
    };
  }
  if (isConnectionError(error)) {
    return { icon: 'wifi-off' as const, title: t('cards.refusal.connectionTitle'), message };
  }
  return {
    title: t('orders.refusal.title'),
    message: isRefusedAfterCharge(error)
      ? `${message} ${t('orders.refusal.chargeCancelled')}`
      : message,
    fix: cartFix ?? paymentFix,
  };
}

/** Why the order or its top-up did not go through, with the button that fixes it. */
export default function OrderRefusalSheet(props: OrderRefusalSheetProps) {
  const { fix, ...content } = useRefusalContent(props);

  function applyFix() {
    props.onClose();
    fix?.onPress();
  }

  return (
    <RefusalSheet
      {...content}
      isOpen={props.error !== null}
      onClose={props.onClose}
      action={fix && { label: fix.label, onPress: applyFix }}
    />
  );
}
