import { useTranslation } from 'react-i18next';

import CardPickerSheet from '@/components/cards/CardPickerSheet';
import PaymentMethodOptions from '@/components/cards/PaymentMethodOptions';
import { BottomSheet, Button } from '@/components/shared';
import type { Checkout } from '@/hooks/orders/useCheckout';

import CardAmountForm from './CardAmountForm';
import type { CheckoutSheet } from './checkoutSheet';

interface PaySourceSheetsProps {
  checkout: Checkout;
  openSheet: CheckoutSheet | null;
  onClose: () => void;
}

export default function PaySourceSheets({ checkout, openSheet, onClose }: PaySourceSheetsProps) {
  const { t } = useTranslation();
  const { paySource, quote } = checkout;

  function selectMethodAlone() {
    paySource.selectKind('method');
    onClose();
  }

  function changeCardAmount(cardAmount: number) {
    paySource.setCardAmount(cardAmount);
    onClose();
  }

  return (
    <>
      <CardPickerSheet
        isOpen={openSheet === 'card'}
        onClose={onClose}
        cards={paySource.cards}
        value={paySource.card?.id ?? null}
        onChange={paySource.selectCard}
        footer={
          <Button
            label={t('orders.paySource.methodAlone')}
            variant="neutral"
            onPress={selectMethodAlone}
          />
        }
      />
      <BottomSheet
        isOpen={openSheet === 'paymentMethod'}
        onClose={onClose}
        title={t('cards.paymentMethods.title')}
      >
        <PaymentMethodOptions choice={paySource.methodChoice} onSelect={onClose} />
      </BottomSheet>
      <BottomSheet
        isOpen={openSheet === 'cardAmount'}
        onClose={onClose}
        title={t('orders.paySource.cardShare')}
      >
        {quote && <CardAmountForm quote={quote} onSubmit={changeCardAmount} />}
      </BottomSheet>
    </>
  );
}
