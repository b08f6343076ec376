import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/hooks/app/useApi';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import type { PaymentMethod } from '@/lib/api/cards';
import { hasErrorCode } from '@/lib/api/errors';
import { showToast } from '@/stores/toastStore';

const QUERY_KEY = ['paymentMethods'];

/** `data` is the array of payment methods, newest first. */
export function usePaymentMethods() {
  const api = useApi();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: api.cards.listPaymentMethods,
    select: (page) => page.items,
  });
}

/** Opens the payment gateway's page and reports the outcome in a toast. */
export function useAddPaymentMethod(onAdded?: (paymentMethod: PaymentMethod) => void) {
  const { t } = useTranslation();
  const api = useApi();
  const { browser } = useDeviceServices();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    async mutationFn() {
      const registration = await api.cards.startPaymentMethodRegistration();
      // Only the gateway knows the outcome: a member can finish the page and then close it by hand.
      await browser.openAuthSession(registration.url, registration.returnUrl);
      return api.cards.completePaymentMethodRegistration(registration.id);
    },
    async onSuccess(paymentMethod) {
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      showToast(t('cards.paymentMethods.added'));
      onAdded?.(paymentMethod);
    },
    onError(error) {
      const isAbandoned = hasErrorCode(error, 'PAYMENT_METHOD_REGISTRATION_INCOMPLETE');
      showToast(getErrorMessage(error), isAbandoned ? 'info' : 'error');
    },
  });
}

export function useRemovePaymentMethod() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: api.cards.removePaymentMethod,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    meta: { topics: ['card'] },
  });
}

/** The payment method that a form pays with: the member's choice, or else the newest one. */
export function usePaymentMethodChoice(initialId?: string | null) {
  const query = usePaymentMethods();
  const [selectedId, select] = useState(initialId);
  const addition = useAddPaymentMethod((paymentMethod) => select(paymentMethod.id));
  return {
    query,
    paymentMethod: query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0],
    select,
    add: () => addition.mutate(),
    isAdding: addition.isPending,
  };
}

export type PaymentMethodChoice = ReturnType<typeof usePaymentMethodChoice>;
