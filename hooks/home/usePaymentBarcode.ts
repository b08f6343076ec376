import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useChangeListener } from '@/hooks/app/useChangeListener';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useHasExpired } from '@/hooks/shared/useCountdown';
import type { Schema } from '@/lib/api/types';
import { CARD_NUMBER_LENGTH } from '@/lib/cards/cardNumbers';

const BARCODE_QUERY_KEY = 'paymentBarcode';
/** The next code is requested this long before the current one expires, so there is no gap. */
const RENEWAL_MARGIN_MS = 2000;
const RETRY_INTERVAL_MS = 10_000;

/** The deadline counts from the request, so it never outlasts the server's, whatever the clock. */
async function requestBarcode(createBarcode: () => Promise<Schema<'PaymentBarcode'>>) {
  const requestedAt = Date.now();
  const { barcode, expiresInSeconds } = await createBarcode();
  return {
    digits: barcode,
    cardNumber: barcode.slice(0, CARD_NUMBER_LENGTH),
    oneTimeCode: barcode.slice(CARD_NUMBER_LENGTH),
    lifetimeSeconds: expiresInSeconds,
    expiresAt: requestedAt + expiresInSeconds * 1000,
  };
}

type PaymentBarcode = Awaited<ReturnType<typeof requestBarcode>>;

function getRenewalDelay(barcode: PaymentBarcode | undefined, from: number): number {
  return Math.max(1, (barcode?.expiresAt ?? 0) - RENEWAL_MARGIN_MS - from);
}

/**
 * A card's barcode, renewed while `isVisible` and the app is in the foreground. `barcode` is
 * undefined offline and once it has expired.
 */
export function usePaymentBarcode(cardId: string, isVisible: boolean) {
  const api = useApi();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: [BARCODE_QUERY_KEY, cardId],
    queryFn: () => requestBarcode(() => api.home.createBarcode(cardId)),
    enabled: isVisible && isOnline,
    gcTime: 0,
    staleTime: ({ state }) => getRenewalDelay(state.data, state.dataUpdatedAt),
    refetchInterval: ({ state }) =>
      state.data && !state.error
        ? Math.max(1000, getRenewalDelay(state.data, Date.now()))
        : RETRY_INTERVAL_MS,
  });
  const hasExpired = useHasExpired(query.data?.expiresAt ?? 0);
  return {
    barcode: isOnline && !hasExpired ? query.data : undefined,
    error: query.error,
    isOnline,
    renewBarcode: query.refetch,
  };
}

export type PaymentBarcodeState = ReturnType<typeof usePaymentBarcode>;

/** A code pays once, so a receipt discards every code on this device. */
export function useBarcodeResetOnReceipt(): void {
  const queryClient = useQueryClient();
  useChangeListener(
    'receipt',
    () => void queryClient.resetQueries({ queryKey: [BARCODE_QUERY_KEY] }),
  );
}
