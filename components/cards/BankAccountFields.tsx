import { useTranslation } from 'react-i18next';

import { withForm } from '@/components/shared';
import type { BankAccount } from '@/lib/api/cards';
import { countCharacters, extractDigits } from '@/lib/format';

const ACCOUNT_NUMBER_PATTERN = /^\d{8,20}$/;
const MAX_HOLDER_LENGTH = 40;
const BANKS = [
  'kookmin',
  'shinhan',
  'woori',
  'hana',
  'nonghyup',
  'ibk',
  'kakao',
  'toss',
  'kbank',
  'sc',
  'citi',
  'im',
  'busan',
  'kyongnam',
  'kwangju',
  'jeonbuk',
  'jeju',
  'suhyup',
  'kdb',
  'post',
  'saemaul',
  'creditUnion',
] as const;

export const EMPTY_BANK_ACCOUNT: BankAccount = {
  bankName: '',
  accountNumber: '',
  accountHolder: '',
};

/** For a form whose `defaultValues` are `EMPTY_BANK_ACCOUNT`. */
export default withForm({
  defaultValues: EMPTY_BANK_ACCOUNT,
  render: function BankAccountFields({ form }) {
    const { t } = useTranslation();
    // An operator reads the bank's Korean name, whatever the member's language.
    const bankOptions = BANKS.map((bank) => ({
      value: t(`cards.banks.${bank}`, { lng: 'ko' }),
      label: t(`cards.banks.${bank}`),
    }));

    function validateHolder({ value }: { value: string }) {
      const length = countCharacters(value.trim());
      if (length === 0) return t('cards.bankAccount.holderRequired');
      if (length > MAX_HOLDER_LENGTH) {
        return t('cards.nickname.tooLong', { maxLength: MAX_HOLDER_LENGTH });
      }
    }

    return (
      <>
        <form.AppField
          name="bankName"
          validators={{
            onSubmit: ({ value }) => (value ? undefined : t('cards.bankAccount.bankRequired')),
          }}
        >
          {(field) => (
            <field.SelectField label={t('cards.bankAccount.bank')} options={bankOptions} />
          )}
        </form.AppField>
        <form.AppField
          name="accountNumber"
          validators={{
            onSubmit: ({ value }) =>
              ACCOUNT_NUMBER_PATTERN.test(value) ? undefined : t('cards.bankAccount.numberInvalid'),
          }}
        >
          {(field) => (
            <field.TextField
              label={t('cards.bankAccount.number')}
              inputMode="numeric"
              autoComplete="off"
              formatText={extractDigits}
            />
          )}
        </form.AppField>
        <form.AppField name="accountHolder" validators={{ onSubmit: validateHolder }}>
          {(field) => (
            <field.TextField
              label={t('cards.bankAccount.holder')}
              hint={t('cards.bankAccount.privacy')}
              autoComplete="name"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      </>
    );
  },
});
