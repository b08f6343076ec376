import { useTranslation } from 'react-i18next';

import { KeyValueRow, useAppForm } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { OrderQuote } from '@/lib/api/orders';

interface CardAmountFormProps {
  quote: OrderQuote;
  onSubmit: (cardAmount: number) => void;
}

/** The card's share of a split payment. */
export default function CardAmountForm({ quote, onSubmit }: CardAmountFormProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const maxAmount = quote.total - quote.shortfall;
  const limitText = t('orders.paySource.shareLimit', { amount: formatWon(maxAmount) });
  const form = useAppForm({
    defaultValues: { cardAmount: Math.min(quote.cardAmount, maxAmount) },
    onSubmit: ({ value }) => onSubmit(value.cardAmount),
  });
  return (
    <form.AppForm>
      <form.AppField
        name="cardAmount"
        validators={{ onChange: ({ value }) => (value > maxAmount ? limitText : undefined) }}
      >
        {(field) => (
          <field.AmountField
            label={t('orders.paySource.cardShare')}
            min={0}
            max={maxAmount}
            hint={limitText}
          />
        )}
      </form.AppField>
      <form.Subscribe selector={({ values }) => Math.min(values.cardAmount, maxAmount)}>
        {(cardAmount) => (
          <KeyValueRow
            label={t('orders.paySource.methodShare')}
            value={formatWon(quote.total - cardAmount)}
          />
        )}
      </form.Subscribe>
      <form.SubmitButton label={t('common.confirm')} />
    </form.AppForm>
  );
}
