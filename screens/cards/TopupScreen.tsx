import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AllowanceMeter from '@/components/cards/AllowanceMeter';
import AmountChips from '@/components/cards/AmountChips';
import CardPicker from '@/components/cards/CardPicker';
import PaymentMethodOptions from '@/components/cards/PaymentMethodOptions';
import PaymentRefusalSheet from '@/components/cards/PaymentRefusalSheet';
import PaymentScreen from '@/components/cards/PaymentScreen';
import TopupAmountField from '@/components/cards/TopupAmountField';
import {
  AppText,
  EmptyStateView,
  FieldGroup,
  QueryScreen,
  RowGroup,
  Screen,
  ScreenHeader,
  useAppForm,
} from '@/components/shared';
import { useTopup } from '@/hooks/cards/useCardMutations';
import { useCards } from '@/hooks/cards/useCards';
import { useAmountValidators } from '@/hooks/cards/useCardValidators';
import { usePaymentMethodChoice } from '@/hooks/cards/usePaymentMethods';
import { useShowCardResult } from '@/hooks/cards/useShowCardResult';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Card } from '@/lib/api/cards';
import type { Schema } from '@/lib/api/types';
import { getLargestAllowedAmount, MIN_TOPUP_AMOUNT } from '@/lib/cards/limits';
import type { RootScreenProps } from '@/types/navigation';

const DEFAULT_AMOUNT = 30_000;

interface TopupFormProps {
  card: Card;
  cardList: Schema<'CardList'>;
  initialAmount: number;
  onChangeCard: (cardId: string) => void;
}

/** Near the limit, the form starts from an amount that can still be topped up. */
function getDefaultAmount(remainingAllowance: number): number {
  const allowedAmount = getLargestAllowedAmount(remainingAllowance);
  return Math.max(MIN_TOPUP_AMOUNT, Math.min(DEFAULT_AMOUNT, allowedAmount));
}

function useTopupForm(cardId: string, initialAmount: number) {
  const topup = useTopup();
  const choice = usePaymentMethodChoice();
  const showResult = useShowCardResult();
  const form = useAppForm({
    defaultValues: { amount: initialAmount },
    onSubmit({ value: { amount } }) {
      const { paymentMethod } = choice;
      if (!paymentMethod) return;
      topup.mutate(
        { cardId, amount, paymentMethodId: paymentMethod.id },
        { onSuccess: (card) => showResult('topup', card, { amount, paymentMethod }) },
      );
    },
  });
  return { form, topup, choice };
}

function TopupForm({ card, cardList, initialAmount, onChangeCard }: TopupFormProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { form, topup, choice } = useTopupForm(card.id, initialAmount);
  const validators = useAmountValidators(MIN_TOPUP_AMOUNT);
  const amount = useStore(form.store, (state) => state.values.amount);
  const setAmount = (value: number) => form.setFieldValue('amount', value);
  return (
    <form.AppForm>
      <PaymentScreen
        title={t('cards.topup.title')}
        choice={choice}
        payButton={
          <form.SubmitButton
            label={t('cards.topup.submit', { amount: formatWon(amount) })}
            isLoading={topup.isPending}
          />
        }
        refusalSheet={
          <PaymentRefusalSheet
            error={topup.error}
            onClose={topup.reset}
            minAmount={MIN_TOPUP_AMOUNT}
            onChangeAmount={setAmount}
          />
        }
      >
        <CardPicker cards={cardList.items} selectedCard={card} onChange={onChangeCard} />
        <AppText variant="button" color="textMuted" className="-mb-2 mt-3 text-center">
          {t('cards.topup.question')}
        </AppText>
        <form.AppField name="amount" validators={validators}>
          {() => (
            <TopupAmountField
              balance={card.balance}
              remainingAllowance={cardList.remainingAllowance}
            />
          )}
        </form.AppField>
        <AmountChips label={t('cards.topup.presetsLabel')} value={amount} onChange={setAmount} />
        <AllowanceMeter remainingAllowance={cardList.remainingAllowance} amount={amount} />
        <FieldGroup label={t('cards.paymentMethods.label')}>
          <RowGroup>
            <PaymentMethodOptions choice={choice} />
          </RowGroup>
        </FieldGroup>
      </PaymentScreen>
    </form.AppForm>
  );
}

export default function TopupScreen({ route }: RootScreenProps<'Topup'>) {
  const { t } = useTranslation();
  const cardsQuery = useCards();
  const [cardId, setCardId] = useState(route.params.cardId);
  const title = t('cards.topup.title');
  return (
    <QueryScreen title={title} query={cardsQuery} offlineMessage={t('cards.offlineMessage')}>
      {(cardList) => {
        const card = cardList.items.find(({ id }) => id === cardId);
        return card ? (
          <TopupForm
            card={card}
            cardList={cardList}
            initialAmount={route.params.amount ?? getDefaultAmount(cardList.remainingAllowance)}
            onChangeCard={setCardId}
          />
        ) : (
          <Screen header={<ScreenHeader title={title} />}>
            <EmptyStateView
              artwork="noCards"
              title={t('apiErrors.NOT_FOUND')}
              action={{ label: t('common.retry'), onPress: cardsQuery.refetch }}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
