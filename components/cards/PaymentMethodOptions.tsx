import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, ErrorNotice, RadioRow, Skeleton, SkeletonGroup } from '@/components/shared';
import type { PaymentMethodChoice } from '@/hooks/cards/usePaymentMethods';
import { formatLastFour } from '@/lib/format';

import AddPaymentMethodRow from './AddPaymentMethodRow';

interface PaymentMethodOptionsProps {
  choice: PaymentMethodChoice;
  onSelect?: () => void;
}

/** Every payment method as a radio row, then the row that adds one. It draws no surface. */
export default function PaymentMethodOptions({ choice, onSelect }: PaymentMethodOptionsProps) {
  const { t } = useTranslation();
  const { data: paymentMethods, error, refetch } = choice.query;

  if (!paymentMethods) {
    if (error) return <ErrorNotice error={error} onRetry={refetch} className="my-3" />;
    return (
      <SkeletonGroup>
        <Skeleton className="my-3 h-10 rounded-control" />
      </SkeletonGroup>
    );
  }
  return (
    <View>
      <View role="radiogroup" aria-label={t('cards.paymentMethods.title')}>
        {paymentMethods.map(({ id, label, last4 }) => (
          <View key={id}>
            <RadioRow
              icon="credit-card"
              tone="secondary"
              title={label}
              subtitle={formatLastFour(last4)}
              isSelected={id === choice.paymentMethod?.id}
              onSelect={() => {
                choice.select(id);
                onSelect?.();
              }}
            />
            <Divider />
          </View>
        ))}
      </View>
      <AddPaymentMethodRow choice={choice} />
    </View>
  );
}
