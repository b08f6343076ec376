import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/shared/useFormatters';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { AMOUNT_STEP } from '@/lib/cards/limits';
import { countCharacters } from '@/lib/format';

const MAX_NICKNAME_LENGTH = REQUEST_LIMITS.CardRenameRequest.nickname.max;

/** The server checks the upper limits, so that its refusal can state the remaining allowance. */
export function useAmountValidators(minAmount: number) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  return {
    onSubmit({ value }: { value: number }) {
      if (value < minAmount) return t('cards.amount.tooSmall', { amount: formatWon(minAmount) });
      if (value % AMOUNT_STEP) return t('cards.amount.offStep', { amount: formatWon(AMOUNT_STEP) });
    },
  };
}

/** The validators and text field props of a card's optional nickname. */
export function useCardNicknameField() {
  const { t } = useTranslation();
  return {
    inputProps: {
      label: t('cards.nickname.label'),
      placeholder: t('cards.nickname.placeholder'),
      characterLimit: MAX_NICKNAME_LENGTH,
    },
    validators: {
      onSubmit: ({ value }: { value: string }) =>
        countCharacters(value.trim()) > MAX_NICKNAME_LENGTH
          ? t('cards.tooLong', { maxLength: MAX_NICKNAME_LENGTH })
          : undefined,
    },
  };
}
