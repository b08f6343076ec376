import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, ListRow, Tag } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useIsCompactLayout } from '@/hooks/shared/useIsCompactLayout';
import type { Receipt } from '@/lib/api/counter';
import { formatLastFour } from '@/lib/format';

const ICON_PROPS = {
  payment: { icon: 'coffee', tone: 'primary' },
  topup: { icon: 'plus', tone: 'success' },
  card_sale: { icon: 'credit-card', tone: 'secondary' },
} as const;

interface StoreReceiptRowProps {
  receipt: Receipt;
  onPress: () => void;
}

export default function StoreReceiptRow({ receipt, onPress }: StoreReceiptRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isCompact = useIsCompactLayout();
  const { kind, card, reversedAt } = receipt;
  const source = card ? formatLastFour(card.last4) : t('counter.history.couponOnly');
  return (
    <ListRow
      {...(!isCompact && ICON_PROPS[kind])}
      title={`${t(`counter.receipt.kind.${kind}`)} ${source}`}
      subtitle={formatDateTime(receipt.createdAt)}
      onPress={onPress}
      trailing={
        <View className="items-end gap-0.5">
          <AmountText amount={receipt.amount} color={reversedAt ? 'textMuted' : 'text'} />
          {reversedAt && <Tag tone="danger" label={t(`counter.reversal.${kind}.status`)} />}
        </View>
      }
    />
  );
}
