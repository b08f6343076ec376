import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, AppText } from '@/components/shared';
import { useRewardSummary } from '@/hooks/counter/useRewardSummary';
import type { SaleQuote } from '@/hooks/counter/useSaleQuote';
import { useFormatters } from '@/hooks/shared/useFormatters';

export default function SaleTotal({ saleQuote: { quote, hasBarcode } }: { saleQuote: SaleQuote }) {
  const { t } = useTranslation();
  const { formatSignedWon } = useFormatters();
  const getRewardSummary = useRewardSummary();
  if (!quote) return null;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
      <View className="shrink">
        <AppText variant="button">{t('counter.sale.total')}</AppText>
        {quote.discount > 0 && (
          <AppText variant="captionStrong" color="primary">
            {t('counter.receipt.discount')} {formatSignedWon(-quote.discount)}
          </AppText>
        )}
        {hasBarcode && (
          <AppText
            variant="captionStrong"
            color={quote.noEarnReason ? 'textMuted' : 'onRewardSoft'}
          >
            {getRewardSummary(quote)}
          </AppText>
        )}
      </View>
      <AmountText amount={quote.total} variant="numeralMd" />
    </View>
  );
}
