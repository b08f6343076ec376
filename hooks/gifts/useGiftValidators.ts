import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useAmountValidators } from '@/hooks/cards/useCardValidators';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { parseIdentifier } from '@/lib/account/identifiers';
import { MAX_TOPUP_AMOUNT, MIN_NEW_CARD_AMOUNT } from '@/lib/cards/limits';
import { countCharacters, formatPhoneNumber } from '@/lib/format';
import { MAX_MESSAGE_LENGTH } from '@/lib/gifts/giftDraft';

export function useGiftValidators() {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { phone } = useCurrentUser();
  const amountValidators = useAmountValidators(MIN_NEW_CARD_AMOUNT);
  return {
    recipientPhone: {
      onSubmit({ value }: { value: string }) {
        const phoneNumber = parseIdentifier('phone', value);
        if (!phoneNumber) return t('gifts.compose.invalidPhone');
        if (phone && phoneNumber === formatPhoneNumber(phone)) return t('apiErrors.GIFT_TO_SELF');
      },
    },
    amount: {
      onSubmit: ({ value }: { value: number }) =>
        value > MAX_TOPUP_AMOUNT
          ? t('gifts.compose.amountTooLarge', { amount: formatWon(MAX_TOPUP_AMOUNT) })
          : amountValidators.onSubmit({ value }),
    },
    message: {
      onChange: ({ value }: { value: string }) =>
        countCharacters(value.trim()) > MAX_MESSAGE_LENGTH
          ? t('gifts.compose.messageTooLong', { maxLength: MAX_MESSAGE_LENGTH })
          : undefined,
    },
  };
}
