import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared';
import type { PaymentMethodChoice } from '@/hooks/cards/usePaymentMethods';

interface PaymentMethodGateProps {
  choice: PaymentMethodChoice;
  /** The button that pays. */
  children: ReactNode;
}

/** Until the member has a payment method, the main button adds one. */
export default function PaymentMethodGate({ choice, children }: PaymentMethodGateProps) {
  const { t } = useTranslation();
  if (choice.paymentMethod) return children;
  if (choice.query.isLoadingError) {
    return <Button label={t('common.retry')} onPress={choice.query.refetch} />;
  }
  return (
    <Button
      label={t('cards.paymentMethods.addToContinue')}
      isLoading={choice.isAdding || choice.query.isLoading}
      onPress={choice.add}
    />
  );
}
