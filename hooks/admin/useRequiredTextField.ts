import { useTranslation } from 'react-i18next';

import { countCharacters } from '@/lib/format';

export const MAX_REASON_LENGTH = 200;

/** The validators and text field props of a text that must be filled in. */
export function useRequiredTextField(label: string, characterLimit: number) {
  const { t } = useTranslation();

  function validateText({ value }: { value: string }) {
    const length = countCharacters(value.trim());
    if (length === 0) return t('admin.form.required');
    return length > characterLimit ? t('admin.form.tooLong', { characterLimit }) : undefined;
  }

  return { inputProps: { label, characterLimit }, validators: { onSubmit: validateText } };
}
