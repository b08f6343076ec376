export type CardsRoutes = {
  CardDetail: { cardId: string };
  Topup: { cardId: string; amount?: number };
  BuyCard: undefined;
  RegisterCard: undefined;
  PaymentMethods: undefined;
};
