import { useTranslation } from 'react-i18next';

import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { countCharacters } from '@/lib/format';

const MAX_NICKNAME_LENGTH = REQUEST_LIMITS.ProfileUpdate.nickname.max;

/** The validators and text field props of a nickname. */
export function useNicknameField() {
  const { t } = useTranslation();

  function validateNickname({ value }: { value: string }) {
    const length = countCharacters(value.trim());
    if (length === 0) return t('account.nickname.required');
    if (length > MAX_NICKNAME_LENGTH) {
      return t('account.nickname.tooLong', { maxLength: MAX_NICKNAME_LENGTH });
    }
  }

  return {
    inputProps: {
      label: t('account.nickname.label'),
      placeholder: t('account.nickname.placeholder'),
      hint: t('account.nickname.hint'),
      characterLimit: MAX_NICKNAME_LENGTH,
      autoComplete: 'nickname',
      autoCorrect: false,
    } as const,
    validators: { onSubmit: validateNickname },
  };
}
