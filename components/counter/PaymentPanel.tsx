import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, AppText, Button, InlineNotice } from '@/components/shared';
import type { Counter } from '@/hooks/counter/useCounter';
import { useCounterRefusal } from '@/hooks/counter/useCounterRefusal';
import { useRewardSummary } from '@/hooks/counter/useRewardSummary';
import { useSaleQuote } from '@/hooks/counter/useSaleQuote';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { StorePaymentQuote } from '@/lib/api/counter';
import { createPaymentRequest, moveShortfallToTill } from '@/lib/counter/saleDraft';

import ShortfallPanel from './ShortfallPanel';

function TotalRow({ quote, hasBarcode }: { quote: StorePaymentQuote; hasBarcode: boolean }) {
  const { t } = useTranslation();
  const { formatSignedWon } = useFormatters();
  const getRewardSummary = useRewardSummary();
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

function TillNotice({ counter, amount }: { counter: Counter; amount: number }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const undoAction = {
    label: t('counter.sale.undoTill'),
    onPress: () => counter.updateDraft({ isShortfallAtTill: false }),
  };
  return (
    <InlineNotice
      message={t('counter.sale.tillNotice', { amount: formatWon(amount) })}
      action={counter.draft.scannedCard ? undoAction : undefined}
    />
  );
}

/** The server's total for the sale, what stands in its way, and the button that takes it. */
export default function PaymentPanel({ counter }: { counter: Counter }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const getRefusal = useCounterRefusal();
  const { draft, isSubmitting } = counter;
  const request = createPaymentRequest(draft);
  const { data, error, refetch, isFetching, isPlaceholderData } = useSaleQuote(
    request,
    isSubmitting,
  );
  const quote = data && draft.isShortfallAtTill ? moveShortfallToTill(data) : data;
  const hasBarcode = Boolean(draft.scannedCard ?? draft.scannedCoupon);
  // The previous quote may be from before the scan, so only its total is shown.
  const payableQuote = hasBarcode && !isPlaceholderData ? quote : undefined;

  function getButtonLabel() {
    if (!request) return t('counter.sale.needsContents');
    if (!hasBarcode) return t('counter.sale.needsScan');
    if (!draft.scannedCard) return t('counter.sale.redeem');
    return t('counter.sale.pay', { amount: formatWon(quote?.cardAmount ?? 0) });
  }

  if (error) {
    const retryAction = { label: t('common.retry'), onPress: refetch };
    return <InlineNotice tone="danger" {...getRefusal(error)} action={retryAction} />;
  }
  return (
    <>
      {quote && <TotalRow quote={quote} hasBarcode={hasBarcode} />}
      {payableQuote && payableQuote.externalAmount > 0 && (
        <TillNotice counter={counter} amount={payableQuote.externalAmount} />
      )}
      {payableQuote && payableQuote.shortfall > 0 ? (
        <ShortfallPanel counter={counter} shortfall={payableQuote.shortfall} />
      ) : (
        <Button
          label={getButtonLabel()}
          isDisabled={!request || !hasBarcode}
          isLoading={isSubmitting || (hasBarcode && isFetching)}
          onPress={() => counter.takePayment({ ...request, externalAmount: quote?.externalAmount })}
        />
      )}
    </>
  );
}
