import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RemovePaymentMethodDialog from '@/components/cards/RemovePaymentMethodDialog';
import {
  Button,
  EmptyStateView,
  IconButton,
  InlineNotice,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
} from '@/components/shared';
import { useAddPaymentMethod, usePaymentMethods } from '@/hooks/cards/usePaymentMethods';
import type { PaymentMethod } from '@/lib/api/cards';
import { formatPaymentMethod } from '@/lib/cards/paymentMethods';
import { formatLastFour } from '@/lib/format';

interface PaymentMethodRowProps {
  paymentMethod: PaymentMethod;
  onRemove: () => void;
}

function PaymentMethodRow({ paymentMethod, onRemove }: PaymentMethodRowProps) {
  const { t } = useTranslation();
  const removeLabel = t('cards.paymentMethods.remove', {
    name: formatPaymentMethod(paymentMethod),
  });
  return (
    <ListRow
      icon="credit-card"
      tone="secondary"
      title={paymentMethod.label}
      subtitle={formatLastFour(paymentMethod.last4)}
      trailing={
        <IconButton icon="trash-2" variant="neutral" label={removeLabel} onPress={onRemove} />
      }
    />
  );
}

export default function PaymentMethodsScreen() {
  const { t } = useTranslation();
  const paymentMethodsQuery = usePaymentMethods();
  const addition = useAddPaymentMethod();
  const [methodToRemove, setMethodToRemove] = useState<PaymentMethod | null>(null);
  const hasLoaded = paymentMethodsQuery.data !== undefined;
  return (
    <Screen
      header={<ScreenHeader title={t('cards.paymentMethods.title')} />}
      onRefresh={paymentMethodsQuery.refetch}
      footer={
        hasLoaded && (
          <Button
            icon="plus"
            label={t('cards.paymentMethods.add')}
            isLoading={addition.isPending}
            onPress={() => addition.mutate()}
          />
        )
      }
    >
      <QueryView
        query={paymentMethodsQuery}
        empty={
          <EmptyStateView
            artwork="noCards"
            title={t('cards.paymentMethods.emptyTitle')}
            message={t('cards.paymentMethods.emptyMessage')}
          />
        }
      >
        {(paymentMethods) => (
          <RowGroup>
            {paymentMethods.map((paymentMethod) => (
              <PaymentMethodRow
                key={paymentMethod.id}
                paymentMethod={paymentMethod}
                onRemove={() => setMethodToRemove(paymentMethod)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {hasLoaded && <InlineNotice icon="shield" message={t('cards.paymentMethods.security')} />}
      <RemovePaymentMethodDialog
        paymentMethod={methodToRemove}
        onClose={() => setMethodToRemove(null)}
      />
    </Screen>
  );
}
