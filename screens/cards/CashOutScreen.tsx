import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BankAccountFields, { EMPTY_BANK_ACCOUNT } from '@/components/cards/BankAccountFields';
import CardBalanceRow from '@/components/cards/CardBalanceRow';
import CashOutMeter from '@/components/cards/CashOutMeter';
import QueryScreen from '@/components/cards/QueryScreen';
import {
  ConfirmDialog,
  ErrorNotice,
  InlineNotice,
  KeyValueRow,
  NetworkStatusBanner,
  RowGroup,
  Screen,
  ScreenHeader,
  useAppForm,
} from '@/components/shared';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useRequestCashOut } from '@/hooks/cards/useCardMutations';
import { useCard } from '@/hooks/cards/useCards';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { BankAccount, CardDetail } from '@/lib/api/cards';
import { showToast } from '@/stores/toastStore';
import type { RootScreenProps } from '@/types/navigation';

interface CashOutDialogProps {
  card: CardDetail;
  /** The dialog is closed while it is null. */
  bankAccount: BankAccount | null;
  onClose: () => void;
}

function CashOutDialog({ card, bankAccount, onClose }: CashOutDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWon } = useFormatters();
  const cashOut = useRequestCashOut(card.id);

  function closeDialog() {
    cashOut.reset();
    onClose();
  }

  function returnToCard() {
    closeDialog();
    showToast(t('cards.cashOut.requested'));
    navigation.dispatch(StackActions.popTo('CardDetail', { cardId: card.id }));
  }

  return (
    <ConfirmDialog
      isOpen={bankAccount !== null}
      title={t('cards.cashOut.confirmTitle')}
      message={t('cards.cashOut.confirmMessage', { amount: formatWon(card.balance) })}
      confirmLabel={t('cards.cashOut.confirm')}
      isLoading={cashOut.isPending}
      onConfirm={() => bankAccount && cashOut.mutate(bankAccount, { onSuccess: returnToCard })}
      onClose={closeDialog}
    >
      <View className="self-stretch rounded-button bg-surface-muted px-4 py-3">
        <KeyValueRow label={t('cards.bankAccount.bank')} value={bankAccount?.bankName} />
        <KeyValueRow label={t('cards.bankAccount.number')} value={bankAccount?.accountNumber} />
        <KeyValueRow label={t('cards.bankAccount.holder')} value={bankAccount?.accountHolder} />
      </View>
      <ErrorNotice error={cashOut.error} />
    </ConfirmDialog>
  );
}

function CashOutForm({ card }: { card: CardDetail }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const isOnline = useIsOnline();
  const [bankAccount, setBankAccount] = useState<BankAccount | null>(null);
  const form = useAppForm({
    defaultValues: EMPTY_BANK_ACCOUNT,
    onSubmit: ({ value }) => setBankAccount(value),
  });
  const refusal = card.refusals.cashOut;
  const submitLabel = t('cards.cashOut.submit', { amount: formatWon(card.balance) });
  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('cards.cashOut.title')} />}
        footer={!refusal && <form.SubmitButton label={submitLabel} hasErrorSummary />}
      >
        {!isOnline && <NetworkStatusBanner />}
        <RowGroup>
          <CardBalanceRow card={card} />
        </RowGroup>
        {card.balance > 0 && <CashOutMeter card={card} />}
        {refusal ? (
          <InlineNotice
            message={
              refusal === 'CASH_OUT_NOT_ELIGIBLE'
                ? t('cards.cashOut.cancelInstead')
                : t(`apiErrors.${refusal}`)
            }
          />
        ) : (
          <BankAccountFields form={form} />
        )}
      </Screen>
      <CashOutDialog card={card} bankAccount={bankAccount} onClose={() => setBankAccount(null)} />
      <form.LeaveGuard />
    </form.AppForm>
  );
}

export default function CashOutScreen({ route }: RootScreenProps<'CashOut'>) {
  const { t } = useTranslation();
  const cardQuery = useCard(route.params.cardId);
  return (
    <QueryScreen title={t('cards.cashOut.title')} query={cardQuery}>
      {(card) => <CashOutForm card={card} />}
    </QueryScreen>
  );
}
