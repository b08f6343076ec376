export type CardsRoutes = {
  CardDetail: { cardId: string };
  Topup: { cardId: string; amount?: number };
  BuyCard: undefined;
  RegisterCard: undefined;
  CardResult: {
    kind: 'topup' | 'purchase' | 'registration';
    card: { name: string; design: string; balance: number };
    payment?: { amount: number; methodName: string; paidAt: number };
  };
  AutoTopup: { cardId: string };
  BalanceTransfer: { cardId: string };
  CashOut: { cardId: string };
  ClosedCards: undefined;
  PaymentMethods: undefined;
};
