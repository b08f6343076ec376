import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/hooks/app/useApi';
import { useMoneyMutation } from '@/hooks/app/useMoneyMutation';
import { useStaffStoreId } from '@/hooks/app/useStaffStoreId';
import type { Receipt, StorePaymentRequest, StoreTopupRequest } from '@/lib/api/counter';
import { type ErrorCode, hasErrorCode } from '@/lib/api/errors';
import {
  applyTopup,
  EMPTY_SALE_DRAFT,
  getScanChanges,
  type SaleDraft,
} from '@/lib/counter/saleDraft';
import { playHaptic } from '@/lib/haptics';

/** After these refusals the scanned card is of no use, so it is removed for a new scan. */
const UNUSABLE_CARD_CODES: ErrorCode[] = [
  'BARCODE_EXPIRED',
  'BARCODE_ALREADY_USED',
  'CARD_FROZEN',
  'CARD_CLOSED',
  'STORE_CARD_EXCLUDED',
];

/** The sale in progress at the counter, its requests, and the receipt or refusal of the last one. */
export function useCounter() {
  const api = useApi();
  const storeId = useStaffStoreId();
  const [draft, setDraft] = useState(EMPTY_SALE_DRAFT);
  const [receipt, setReceipt] = useState<Receipt | null>(null);
  const [refusal, setRefusal] = useState<Error | null>(null);
  const updateDraft = (changes: Partial<SaleDraft>) =>
    setDraft((current) => ({ ...current, ...changes }));
  const clearDraft = () => setDraft(EMPTY_SALE_DRAFT);

  function handleMoneyError(error: Error) {
    setRefusal(error);
    if (hasErrorCode(error, ...UNUSABLE_CARD_CODES)) updateDraft({ scannedCard: null });
    // A printed barcode would pay again, so the sale that went through must not stay on screen.
    if (hasErrorCode(error, 'PREVIOUS_REQUEST_SUCCEEDED')) clearDraft();
  }

  const scan = useMutation({
    mutationFn: (barcode: string) => api.counter.scanBarcode(storeId, barcode),
    onSuccess(result, barcode) {
      playHaptic('selection');
      updateDraft(getScanChanges(barcode, result));
    },
    onError: (error) => setRefusal(error),
  });
  const payment = useMoneyMutation({
    mutationFn: (body: StorePaymentRequest, key) => api.counter.takePayment(storeId, body, key),
    onSuccess(newReceipt) {
      setReceipt(newReceipt);
      clearDraft();
    },
    onError: handleMoneyError,
    meta: { topics: ['receipt'] },
  });
  const topup = useMoneyMutation({
    mutationFn: (body: StoreTopupRequest, key) => api.counter.takeTopup(storeId, body, key),
    onSuccess(newReceipt) {
      setReceipt(newReceipt);
      const scannedCard = draft.scannedCard && applyTopup(draft.scannedCard, newReceipt.amount);
      updateDraft({ scannedCard, mode: 'payment', topupAmount: EMPTY_SALE_DRAFT.topupAmount });
    },
    onError: handleMoneyError,
    meta: { topics: ['receipt'] },
  });

  return {
    draft,
    updateDraft,
    clearDraft,
    scanBarcode: scan.mutate,
    isScanning: scan.isPending,
    takePayment: payment.mutate,
    takeTopup: topup.mutate,
    isSubmitting: payment.isPending || topup.isPending,
    receipt,
    closeReceipt: () => setReceipt(null),
    refusal,
    closeRefusal: () => setRefusal(null),
  };
}

export type Counter = ReturnType<typeof useCounter>;
