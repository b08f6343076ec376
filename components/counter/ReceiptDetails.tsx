import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, KeyValueRow, RowGroup } from '@/components/shared';
import { useRewardSummary } from '@/hooks/counter/useRewardSummary';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Receipt } from '@/lib/api/counter';
import { formatLastFour } from '@/lib/format';

type Sale = NonNullable<Receipt['sale']>;

function SaleContents({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const { formatWon, formatSignedWon, getLocalizedText } = useFormatters();
  return (
    <View className="py-2">
      {sale.items.map((line, index) => (
        <KeyValueRow
          key={index}
          label={`${getLocalizedText(line, 'name')} × ${line.quantity}`}
          value={formatWon(line.amount)}
        />
      ))}
      {sale.discount > 0 && (
        <KeyValueRow
          label={t('counter.receipt.discount')}
          value={formatSignedWon(-sale.discount)}
          valueColor="primary"
        />
      )}
    </View>
  );
}

function SaleOutcome({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const getRewardSummary = useRewardSummary();
  return (
    <>
      {sale.externalAmount > 0 && sale.cardAmount > 0 && (
        <KeyValueRow label={t('counter.receipt.cardAmount')} value={formatWon(sale.cardAmount)} />
      )}
      {sale.externalAmount > 0 && (
        <KeyValueRow
          label={t('counter.receipt.tillAmount')}
          value={formatWon(sale.externalAmount)}
        />
      )}
      <KeyValueRow
        label={t('counter.receipt.rewards')}
        value={getRewardSummary(sale)}
        valueColor={sale.noEarnReason ? 'textMuted' : 'onRewardSoft'}
      />
    </>
  );
}

/** The figures of a store's receipt, on a muted panel. Staff and the member see the same ones. */
export default function ReceiptDetails({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { formatWon, formatDateTime } = useFormatters();
  const { sale, card, balanceAfter, reversedAt } = receipt;
  return (
    <RowGroup isPlain className="rounded-button bg-surface-muted px-4 py-1">
      {sale && (sale.items.length > 0 || sale.discount > 0) && <SaleContents sale={sale} />}
      <View className="py-2">
        <KeyValueRow
          label={t(`counter.receipt.amount.${receipt.kind}`)}
          value={<AmountText amount={receipt.amount} variant="numeralSm" />}
          isEmphasized
        />
        {sale && <SaleOutcome sale={sale} />}
        {balanceAfter !== null && (
          <KeyValueRow label={t('counter.receipt.balanceAfter')} value={formatWon(balanceAfter)} />
        )}
      </View>
      <View className="py-2">
        {card && (
          <KeyValueRow label={t('counter.receipt.card')} value={formatLastFour(card.last4)} />
        )}
        <KeyValueRow label={t('counter.receipt.store')} value={receipt.storeName} />
        <KeyValueRow label={t('counter.receipt.time')} value={formatDateTime(receipt.createdAt)} />
        {reversedAt && (
          <KeyValueRow
            label={t(`counter.reversal.${receipt.kind}.status`)}
            value={formatDateTime(reversedAt)}
            valueColor="danger"
          />
        )}
      </View>
    </RowGroup>
  );
}
