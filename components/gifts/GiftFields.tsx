import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import NewCardAmountField from '@/components/cards/NewCardAmountField';
import { withForm } from '@/components/shared';
import { useGiftValidators } from '@/hooks/gifts/useGiftValidators';
import { EMPTY_GIFT_DRAFT, MAX_MESSAGE_LENGTH } from '@/lib/gifts/giftDraft';

import RecipientField from './RecipientField';

export default withForm({
  defaultValues: EMPTY_GIFT_DRAFT,
  props: { hasAmount: true },
  render: function GiftFields({ form, hasAmount }) {
    const { t } = useTranslation();
    const validators = useGiftValidators();
    const recipientName = useStore(form.store, (state) => state.values.recipientName);
    return (
      <>
        <form.AppField name="recipientPhone" validators={validators.recipientPhone}>
          {() => (
            <RecipientField
              name={recipientName}
              onChangeName={(name) => form.setFieldValue('recipientName', name)}
            />
          )}
        </form.AppField>
        {hasAmount && (
          <form.AppField name="amount" validators={validators.amount}>
            {() => <NewCardAmountField label={t('gifts.compose.amount')} />}
          </form.AppField>
        )}
        <form.AppField name="message" validators={validators.message}>
          {(field) => (
            <field.TextField
              label={t('gifts.compose.message')}
              placeholder={t('gifts.compose.messagePlaceholder')}
              hint={t('gifts.compose.expiryHint')}
              characterLimit={MAX_MESSAGE_LENGTH}
              multiline
            />
          )}
        </form.AppField>
      </>
    );
  },
});
