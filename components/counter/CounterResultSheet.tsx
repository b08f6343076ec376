import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ResultView } from '@/components/shared';
import type { Counter } from '@/hooks/counter/useCounter';
import { createPaymentRequest } from '@/lib/counter/saleDraft';

import ReceiptDetails from './ReceiptDetails';

/** The receipt of the last request. After a top-up, the same barcode can still pay. */
export default function CounterResultSheet({ counter }: { counter: Counter }) {
  const { t } = useTranslation();
  const { receipt, draft, closeReceipt } = counter;
  const hasWaitingSale = createPaymentRequest(draft) !== null;
  const title = receipt ? t(`counter.result.${receipt.kind}`) : '';

  function startNextSale() {
    counter.clearDraft();
    closeReceipt();
  }

  const footer = (
    <>
      {!hasWaitingSale && <Button label={t('counter.result.next')} onPress={startNextSale} />}
      {receipt?.kind !== 'payment' && (
        <Button
          variant={hasWaitingSale ? 'primary' : 'soft'}
          label={t('counter.result.continue')}
          onPress={closeReceipt}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      isOpen={receipt !== null}
      // A card that stayed attached by accident could pay for the next customer.
      onClose={hasWaitingSale ? closeReceipt : startNextSale}
      title={title}
      isHeaderHidden
      footer={footer}
    >
      <ResultView title={title}>{receipt && <ReceiptDetails receipt={receipt} />}</ResultView>
    </BottomSheet>
  );
}
