import { useTranslation } from 'react-i18next';

import { type IdentifierKind, parseIdentifier } from '@/lib/account/identifiers';
import { formatPhoneNumber } from '@/lib/format';

const INPUT_PROPS = {
  phone: {
    icon: 'smartphone',
    inputMode: 'tel',
    autoComplete: 'tel',
    placeholder: '010-0000-0000',
    formatText: formatPhoneNumber,
  },
  email: {
    icon: 'mail',
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    placeholder: 'name@example.com',
  },
} as const;

/** The validators and text field props of a phone number or an e-mail address. */
export function useIdentifierField(kind: IdentifierKind) {
  const { t } = useTranslation();
  return {
    inputProps: { ...INPUT_PROPS[kind], label: t(`account.identifier.${kind}.label`) },
    validators: {
      onSubmit: ({ value }: { value: string }) =>
        parseIdentifier(kind, value) ? undefined : t(`account.identifier.${kind}.invalid`),
    },
  };
}
