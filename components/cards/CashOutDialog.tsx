import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog, ErrorNotice, KeyValueRow } from '@/components/shared';
import { useBankLabel } from '@/hooks/cards/useBanks';
import { useRequestCashOut } from '@/hooks/cards/useCardMutations';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { BankAccount, CardDetail } from '@/lib/api/cards';
import { showToast } from '@/stores/toastStore';

interface CashOutDialogProps {
  card: CardDetail;
  /** The dialog is closed while it is null. */
  bankAccount: BankAccount | null;
  onClose: () => void;
}

export default function CashOutDialog({ card, bankAccount, onClose }: CashOutDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWon } = useFormatters();
  const getBankLabel = useBankLabel();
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
        <KeyValueRow
          label={t('cards.bankAccount.bank')}
          value={bankAccount && getBankLabel(bankAccount.bankName)}
        />
        <KeyValueRow label={t('cards.bankAccount.number')} value={bankAccount?.accountNumber} />
        <KeyValueRow label={t('cards.bankAccount.holder')} value={bankAccount?.accountHolder} />
      </View>
      <ErrorNotice error={cashOut.error} />
    </ConfirmDialog>
  );
}
