import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import CardDesignChooser from '@/components/cards/CardDesignChooser';
import NewCardAmountField from '@/components/cards/NewCardAmountField';
import PaymentMethodPicker from '@/components/cards/PaymentMethodPicker';
import PaymentRefusalSheet from '@/components/cards/PaymentRefusalSheet';
import PaymentScreen from '@/components/cards/PaymentScreen';
import { CardFace, useAppForm } from '@/components/shared';
import { useBuyCard } from '@/hooks/cards/useCardMutations';
import { useCardName } from '@/hooks/cards/useCardName';
import { useAmountValidators } from '@/hooks/cards/useCardValidators';
import { usePaymentMethodChoice } from '@/hooks/cards/usePaymentMethods';
import { useShowCardResult } from '@/hooks/cards/useShowCardResult';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { CardDesign } from '@/lib/api/cards';
import { MIN_NEW_CARD_AMOUNT } from '@/lib/cards/limits';

const DEFAULT_VALUES: { design: CardDesign; amount: number } = {
  design: 'moon-jar',
  amount: 30_000,
};

function usePurchaseForm() {
  const purchase = useBuyCard();
  const choice = usePaymentMethodChoice();
  const showResult = useShowCardResult();
  const form = useAppForm({
    defaultValues: DEFAULT_VALUES,
    onSubmit({ value: { design, amount } }) {
      const { paymentMethod } = choice;
      if (!paymentMethod) return;
      purchase.mutate(
        { design, amount, paymentMethodId: paymentMethod.id },
        { onSuccess: (card) => showResult('purchase', card, { amount, paymentMethod }) },
      );
    },
  });
  return { form, purchase, choice };
}

export default function BuyCardScreen() {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const getCardName = useCardName();
  const { form, purchase, choice } = usePurchaseForm();
  const validators = useAmountValidators(MIN_NEW_CARD_AMOUNT);
  const { design, amount } = useStore(form.store, (state) => state.values);
  return (
    <form.AppForm>
      <PaymentScreen
        title={t('cards.buy.title')}
        choice={choice}
        payButton={
          <form.SubmitButton
            label={t('cards.buy.submit', { amount: formatWon(amount) })}
            isLoading={purchase.isPending}
          />
        }
        refusalSheet={
          <PaymentRefusalSheet
            error={purchase.error}
            onClose={purchase.reset}
            minAmount={MIN_NEW_CARD_AMOUNT}
            onChangeAmount={(value) => form.setFieldValue('amount', value)}
          />
        }
      >
        <CardFace
          design={design}
          hasWordmark
          amountLabel={getCardName({ design })}
          amount={amount}
        />
        <CardDesignChooser
          value={design}
          onChange={(value) => form.setFieldValue('design', value)}
        />
        <form.AppField name="amount" validators={validators}>
          {() => <NewCardAmountField label={t('cards.buy.amountLabel')} />}
        </form.AppField>
        <PaymentMethodPicker choice={choice} />
      </PaymentScreen>
    </form.AppForm>
  );
}
