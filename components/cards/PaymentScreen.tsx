import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineStateView, Screen, ScreenHeader } from '@/components/shared';
import { useIsOnline } from '@/hooks/app/useConnection';
import { usePreventBackWhilePaying } from '@/hooks/app/useMoneyMutation';
import type { PaymentMethodChoice } from '@/hooks/cards/usePaymentMethods';

import PaymentMethodGate from './PaymentMethodGate';

interface PaymentScreenProps {
  title: string;
  choice: PaymentMethodChoice;
  payButton: ReactNode;
  /** Stays mounted offline, so that a payment that lost its connection is still explained. */
  refusalSheet: ReactNode;
  children: ReactNode;
}

/** A form that charges a payment method. Offline it asks for a connection, and keeps its values. */
export default function PaymentScreen({
  title,
  choice,
  payButton,
  refusalSheet,
  children,
}: PaymentScreenProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  usePreventBackWhilePaying();
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={isOnline && <PaymentMethodGate choice={choice}>{payButton}</PaymentMethodGate>}
    >
      {isOnline ? (
        children
      ) : (
        <OfflineStateView message={t('cards.offlineMessage')} onRetry={choice.query.refetch} />
      )}
      {refusalSheet}
    </Screen>
  );
}
