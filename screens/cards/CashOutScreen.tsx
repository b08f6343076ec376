import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BankAccountFields, { EMPTY_BANK_ACCOUNT } from '@/components/cards/BankAccountFields';
import CardBalanceRow from '@/components/cards/CardBalanceRow';
import CashOutDialog from '@/components/cards/CashOutDialog';
import CashOutMeter from '@/components/cards/CashOutMeter';
import {
  InlineNotice,
  NetworkStatusBanner,
  QueryScreen,
  RowGroup,
  Screen,
  ScreenHeader,
  useAppForm,
} from '@/components/shared';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useCard } from '@/hooks/cards/useCards';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { BankAccount, CardDetail } from '@/lib/api/cards';
import type { RootScreenProps } from '@/types/navigation';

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
