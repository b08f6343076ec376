import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useMoneyMutation } from '@/hooks/app/useMoneyMutation';
import type { BankAccount } from '@/lib/api/cards';
import type { RequestBody } from '@/lib/api/types';
import type { ChangeTopic } from '@/lib/device/pushGateway';
import { extractDigits } from '@/lib/format';

const meta: { topics: ChangeTopic[] } = { topics: ['card'] };

interface RegistrationInput {
  number: string;
  pin: string;
  nickname: string;
}

export function useTopup() {
  return useMoneyMutation({ mutationFn: useApi().cards.topUpCard, meta });
}

export function useBuyCard() {
  return useMoneyMutation({ mutationFn: useApi().cards.buyCard, meta });
}

export function useCancelTopup() {
  return useMoneyMutation({ mutationFn: useApi().cards.cancelTopup, meta });
}

/** A `targetCardId` of null moves the balance to a new mobile card. */
export function useTransferBalance(cardId: string) {
  const api = useApi();
  return useMoneyMutation({
    mutationFn: (targetCardId: string | null, idempotencyKey) =>
      api.cards.transferBalance(cardId, targetCardId, idempotencyKey),
    meta,
  });
}

export function useRequestCashOut(cardId: string) {
  const api = useApi();
  return useMoneyMutation({
    mutationFn: (bankAccount: BankAccount, idempotencyKey) =>
      api.cards.requestCashOut(cardId, bankAccount, idempotencyKey),
    meta,
  });
}

/** The PIN itself never leaves the phone, and is not kept in the mutation cache. */
export function useRegisterCard() {
  const api = useApi();
  const { crypto } = useDeviceServices();
  return useMutation({
    async mutationFn(input: RegistrationInput) {
      const number = extractDigits(input.number);
      const pinHash = await crypto.hashSha256(`${number}:${extractDigits(input.pin)}`);
      return api.cards.registerCard({ number, pinHash, nickname: input.nickname });
    },
    gcTime: 0,
    meta,
  });
}

export function useRenameCard(cardId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (nickname: string) => api.cards.renameCard(cardId, nickname),
    meta,
  });
}

export function useSetMainCard() {
  return useMutation({ mutationFn: useApi().cards.setMainCard, meta });
}

export function useFreezeCard() {
  return useMutation({ mutationFn: useApi().cards.freezeCard, meta });
}

export function useUnfreezeCard() {
  return useMutation({ mutationFn: useApi().cards.unfreezeCard, meta });
}

export function useDeleteCard() {
  return useMutation({ mutationFn: useApi().cards.deleteCard, meta });
}

export function useSaveAutoTopup(cardId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: RequestBody<'PUT /cards/{card_id}/autotopup'>) =>
      api.cards.saveAutoTopup(cardId, body),
    meta,
  });
}
