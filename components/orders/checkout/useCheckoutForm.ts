import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setFieldErrors, useAppForm } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import type { Checkout } from '@/hooks/orders/useCheckout';
import { usePlaceOrder } from '@/hooks/orders/usePlaceOrder';
import { getInvalidFields } from '@/lib/api/errors';
import { formatPhoneNumber } from '@/lib/format';
import { isStoreConfirmationNeeded } from '@/lib/orders/checkout';

/** The note and contact number, and the submission that turns a quote into an order. */
export function useCheckoutForm(checkout: Checkout, onConfirmStore: () => void) {
  const { t } = useTranslation();
  const { cart, distanceM, request, quote } = checkout;
  const { phone } = useCurrentUser();
  const placement = usePlaceOrder();
  const [defaultValues] = useState({
    note: cart.note,
    contactPhone: formatPhoneNumber(phone ?? ''),
  });

  const form = useAppForm({
    defaultValues,
    onSubmitMeta: { isStoreConfirmed: false },
    onSubmit({ value, formApi, meta }) {
      if (!request || !quote) return;
      if (
        !meta.isStoreConfirmed &&
        isStoreConfirmationNeeded(cart.mode, distanceM, quote.isNewStore)
      ) {
        return onConfirmStore();
      }
      const contactPhone = cart.mode === 'delivery' ? value.contactPhone : undefined;
      // Each source pays the share that the member saw, even if the balance has changed since.
      const cardAmount = checkout.paySource.kind === 'split' ? quote.cardAmount : undefined;
      placement.mutate(
        { ...request, note: value.note, contactPhone, cardAmount, expectedTotal: quote.total },
        {
          onError(error) {
            if (!getInvalidFields(error).includes('contactPhone')) return;
            placement.reset();
            setFieldErrors(formApi, { contactPhone: t('orders.checkout.contactInvalid') });
          },
        },
      );
    },
  });

  return { form, placement };
}
