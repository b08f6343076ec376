import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PaymentMethodGate from '@/components/cards/PaymentMethodGate';
import PaymentMethodOptions from '@/components/cards/PaymentMethodOptions';
import { BottomSheet, Button, KeyValueRow } from '@/components/shared';
import type { useTopup } from '@/hooks/cards/useCardMutations';
import type { Checkout } from '@/hooks/orders/useCheckout';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/stores/toastStore';

interface ShortfallTopupSheetProps {
  checkout: Checkout;
  topup: ReturnType<typeof useTopup>;
  isOpen: boolean;
  onClose: () => void;
}

/** Tops up just enough for the card to pay alone, without leaving checkout. */
export default function ShortfallTopupSheet(props: ShortfallTopupSheetProps) {
  const { checkout, topup, isOpen, onClose } = props;
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { card, methodChoice, selectKind } = checkout.paySource;
  const amount = checkout.quote?.topupAmount ?? 0;
  const balanceAfterOrder = amount - (checkout.quote?.shortfall ?? 0);

  function handleTopupSuccess() {
    playHaptic('success');
    showToast(t('orders.shortfall.done', { amount: formatWon(amount) }));
    selectKind('card');
  }

  function topUpCard() {
    const paymentMethodId = methodChoice.paymentMethod?.id;
    if (!card || !paymentMethodId) return;
    topup.mutate(
      { cardId: card.id, amount, paymentMethodId },
      { onSuccess: handleTopupSuccess, onSettled: onClose },
    );
  }

  return (
    <BottomSheet
      isOpen={isOpen && amount > 0}
      onClose={onClose}
      title={t('orders.shortfall.sheetTitle')}
      subtitle={t('orders.paySource.cardBenefit')}
      footer={
        <PaymentMethodGate choice={methodChoice}>
          <Button
            label={t('orders.shortfall.confirm', { amount: formatWon(amount) })}
            // Until the quote is refetched, `amount` can be a shortfall that was just topped up.
            isLoading={topup.isPending || checkout.quoteQuery.isFetching}
            onPress={topUpCard}
          />
        </PaymentMethodGate>
      }
    >
      <View className="rounded-button bg-surface-muted px-4 py-3">
        <KeyValueRow label={t('orders.shortfall.balance')} value={formatWon(card?.balance ?? 0)} />
        <KeyValueRow
          label={t('orders.shortfall.amount')}
          value={formatWon(amount)}
          valueColor="primary"
        />
        <KeyValueRow
          label={t('orders.shortfall.balanceAfter')}
          value={formatWon(balanceAfterOrder)}
        />
      </View>
      <PaymentMethodOptions choice={methodChoice} />
    </BottomSheet>
  );
}
