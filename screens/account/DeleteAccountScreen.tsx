import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DeletionBlockers from '@/components/account/DeletionBlockers';
import DeletionSummary from '@/components/account/DeletionSummary';
import BankAccountFields, { EMPTY_BANK_ACCOUNT } from '@/components/cards/BankAccountFields';
import {
  ConfirmDialog,
  ErrorNotice,
  QueryView,
  Screen,
  ScreenHeader,
  SectionHeader,
  useAppForm,
} from '@/components/shared';
import { useDeleteAccount, useDeletionPreview } from '@/hooks/account/useAccountDeletion';
import { useBankLabel } from '@/hooks/cards/useBanks';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { BankAccount } from '@/lib/api/cards';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const getBankLabel = useBankLabel();
  const preview = useDeletionPreview();
  const deletion = useDeleteAccount();
  const balance = preview.data?.balance ?? 0;
  const [requestToConfirm, setRequestToConfirm] = useState<{ bankAccount?: BankAccount }>();
  const bankAccount = requestToConfirm?.bankAccount;

  const form = useAppForm({
    defaultValues: EMPTY_BANK_ACCOUNT,
    onSubmit({ value }) {
      deletion.reset();
      setRequestToConfirm(balance > 0 ? { bankAccount: value } : {});
    },
  });

  const submitButton = preview.data && (
    <form.SubmitButton
      label={balance > 0 ? t('account.deletion.submitWithBalance') : t('account.deletion.submit')}
      variant="danger"
      isDisabled={preview.data.blockers.length > 0}
      hasErrorSummary
    />
  );

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('account.deletion.title')} />}
        footer={submitButton}
        onRefresh={preview.refetch}
      >
        <QueryView query={preview}>
          {({ blockers, couponCount }) => (
            <>
              <DeletionBlockers blockers={blockers} />
              <DeletionSummary balance={balance} couponCount={couponCount} />
              {balance > 0 && blockers.length === 0 && (
                <>
                  <SectionHeader title={t('account.deletion.bankAccount')} />
                  <BankAccountFields form={form} />
                </>
              )}
            </>
          )}
        </QueryView>
      </Screen>
      <ConfirmDialog
        isOpen={requestToConfirm !== undefined}
        isDestructive
        icon="user-x"
        title={t('account.deletion.confirmTitle')}
        message={
          bankAccount
            ? t('account.deletion.confirmPayout', {
                ...bankAccount,
                bankName: getBankLabel(bankAccount.bankName),
                amount: formatWon(balance),
              })
            : t('account.deletion.confirmMessage')
        }
        confirmLabel={t('account.deletion.submit')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate({ bankAccount })}
        onClose={() => setRequestToConfirm(undefined)}
      >
        <ErrorNotice error={deletion.error} />
      </ConfirmDialog>
      <form.LeaveGuard />
    </form.AppForm>
  );
}
