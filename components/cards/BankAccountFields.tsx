import { useTranslation } from 'react-i18next';

import { withForm } from '@/components/shared';
import { useBankOptions } from '@/hooks/cards/useBanks';
import type { BankAccount } from '@/lib/api/cards';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { countCharacters, extractDigits } from '@/lib/format';

const ACCOUNT_NUMBER_PATTERN = /^\d{8,20}$/;
const MAX_HOLDER_LENGTH = REQUEST_LIMITS.BankAccount.accountHolder.max;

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
    const bankOptions = useBankOptions();

    function validateHolder({ value }: { value: string }) {
      const length = countCharacters(value.trim());
      if (length === 0) return t('cards.bankAccount.holderRequired');
      if (length > MAX_HOLDER_LENGTH) {
        return t('cards.tooLong', { maxLength: MAX_HOLDER_LENGTH });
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
              placeholder={t('cards.bankAccount.numberPlaceholder')}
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
              placeholder={t('cards.bankAccount.holderPlaceholder')}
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
