import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyValueRow } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { OrderQuote } from '@/lib/api/orders';

export default function QuoteTotals({ quote }: { quote: OrderQuote }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  return (
    <View className="px-1">
      <KeyValueRow label={t('orders.receipt.subtotal')} value={formatWon(quote.subtotal)} />
      {quote.discount > 0 && (
        <KeyValueRow
          label={t('orders.receipt.discount')}
          value={formatWon(-quote.discount)}
          valueColor="primary"
        />
      )}
    </View>
  );
}
