import { useTranslation } from 'react-i18next';

import { Button, InlineNotice } from '@/components/shared';
import type { Counter } from '@/hooks/counter/useCounter';
import { useCounterRefusal } from '@/hooks/counter/useCounterRefusal';
import type { SaleQuote } from '@/hooks/counter/useSaleQuote';
import { useFormatters } from '@/hooks/shared/useFormatters';

import ShortfallPanel from './ShortfallPanel';

interface PaymentActionsProps {
  counter: Counter;
  saleQuote: SaleQuote;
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

/** The button that takes the payment, or what blocks it with the ways to resolve that. */
export default function PaymentActions({ counter, saleQuote }: PaymentActionsProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const getRefusal = useCounterRefusal();
  const { request, hasBarcode, quote, payableQuote, error, refetch, isFetching } = saleQuote;

  function getButtonLabel() {
    if (!request) return t('counter.sale.needsContents');
    if (!hasBarcode) return t('counter.sale.needsScan');
    if (!counter.draft.scannedCard) return t('counter.sale.redeem');
    return t('counter.sale.pay', { amount: formatWon(quote?.cardAmount ?? 0) });
  }

  if (error) {
    const retryAction = { label: t('common.retry'), onPress: refetch };
    return <InlineNotice tone="danger" {...getRefusal(error)} action={retryAction} />;
  }
  if (payableQuote && payableQuote.shortfall > 0) {
    return <ShortfallPanel counter={counter} shortfall={payableQuote.shortfall} />;
  }
  return (
    <>
      {payableQuote && payableQuote.externalAmount > 0 && (
        <TillNotice counter={counter} amount={payableQuote.externalAmount} />
      )}
      <Button
        label={getButtonLabel()}
        isDisabled={!request || !hasBarcode}
        isLoading={counter.isSubmitting || (hasBarcode && isFetching)}
        onPress={() => counter.takePayment({ ...request, externalAmount: quote?.externalAmount })}
      />
    </>
  );
}
