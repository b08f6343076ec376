import { useTranslation } from 'react-i18next';

import { withForm } from '@/components/shared';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { countCharacters, formatPhoneNumber } from '@/lib/format';
import { MAX_NOTE_LENGTH } from '@/lib/orders/checkout';

const CheckoutFields = withForm({
  defaultValues: { note: '', contactPhone: '' },
  render: function CheckoutFieldsContent({ form }) {
    const { t } = useTranslation();
    const isDelivery = useCartStore((cart) => cart.mode === 'delivery');
    const updateCart = useCartStore((cart) => cart.updateCart);
    const tooLongText = t('orders.checkout.noteTooLong', { limit: MAX_NOTE_LENGTH });
    return (
      <>
        {isDelivery && (
          <form.AppField
            name="contactPhone"
            validators={{
              onSubmit: ({ value }) => (value ? undefined : t('orders.checkout.contactInvalid')),
            }}
          >
            {(field) => (
              <field.TextField
                label={t('orders.receipt.contact')}
                hint={t('orders.checkout.contactHint')}
                icon="phone"
                inputMode="tel"
                autoComplete="tel"
                formatText={formatPhoneNumber}
              />
            )}
          </form.AppField>
        )}
        <form.AppField
          name="note"
          validators={{
            onChange: ({ value }) =>
              countCharacters(value) > MAX_NOTE_LENGTH ? tooLongText : undefined,
          }}
          listeners={{ onChange: ({ value }) => updateCart({ note: value }) }}
        >
          {(field) => (
            <field.TextField
              label={t('orders.receipt.note')}
              placeholder={t('orders.checkout.notePlaceholder')}
              characterLimit={MAX_NOTE_LENGTH}
              enterKeyHint="done"
            />
          )}
        </form.AppField>
      </>
    );
  },
});

export default CheckoutFields;
