import { useState } from 'react';

import ReceiptSheet from '@/components/pay/ReceiptSheet';
import { useChangeListener } from '@/hooks/app/useChangeListener';
import { useRewardMoments } from '@/hooks/coupons/useRewardMoments';
import { useBarcodeResetOnReceipt } from '@/hooks/home/usePaymentBarcode';
import { useIsScreenVisible } from '@/hooks/shared/useOverlayQueue';

import RewardSheet from './RewardSheet';
import StampBanner from './StampBanner';

/** Shows a store's receipt and then each reward's moment, whichever screen is open. */
export default function RewardListener() {
  const [receiptId, setReceiptId] = useState<string | null>(null);
  const { moment, dismissMoment, discardStampMoments } = useRewardMoments();
  const isUncovered = useIsScreenVisible();
  const currentMoment = receiptId === null ? moment : undefined;
  useChangeListener('receipt', ({ id }) => setReceiptId(id ?? null));
  useBarcodeResetOnReceipt();

  function closeReceipt() {
    setReceiptId(null);
    // The receipt has shown the stamps.
    discardStampMoments();
  }

  return (
    <>
      <ReceiptSheet receiptId={receiptId} onClose={closeReceipt} />
      {currentMoment?.kind === 'stamp' && isUncovered && (
        <StampBanner moment={currentMoment} onTimeout={dismissMoment} />
      )}
      <RewardSheet
        moment={currentMoment?.kind === 'stamp' ? undefined : currentMoment}
        onClose={dismissMoment}
      />
    </>
  );
}
