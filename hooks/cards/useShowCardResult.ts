import { StackActions, useNavigation } from '@react-navigation/native';

import type { Card, PaymentMethod } from '@/lib/api/cards';
import { formatPaymentMethod } from '@/lib/cards/paymentMethods';
import type { CardsRoutes } from '@/types/navigation/cards';

import { useCardName } from './useCardName';

type ResultParams = CardsRoutes['CardResult'];

/** Returns the function that replaces a form with its result, so that "back" cannot pay again. */
export function useShowCardResult() {
  const navigation = useNavigation();
  const getCardName = useCardName();
  return (
    kind: ResultParams['kind'],
    card: Card,
    payment?: { amount: number; paymentMethod: PaymentMethod },
  ) => {
    const params: ResultParams = {
      kind,
      card: { name: getCardName(card), design: card.design, balance: card.balance },
      payment: payment && {
        amount: payment.amount,
        methodName: formatPaymentMethod(payment.paymentMethod),
        paidAt: Date.now(),
      },
    };
    navigation.dispatch(StackActions.replace('CardResult', params));
  };
}
