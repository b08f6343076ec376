import type { HttpClient } from './httpClient';
import type { RequestBody, Schema } from './types';

export type Card = Schema<'Card'>;
export type CardSummary = Schema<'CardSummary'>;
export type CardDetail = Schema<'CardDetail'>;
/** The code of the error that a card action would get now, or null if it is available. */
export type CardRefusal = CardDetail['refusals'][keyof CardDetail['refusals']];
export type CardDesign = Card['design'];
export type CardTransaction = Schema<'CardTransaction'>;
export type AutoTopup = Schema<'AutoTopup'>;
export type PaymentMethod = Schema<'PaymentMethod'>;
export type BankAccount = Schema<'BankAccount'>;

type TopupVariables = RequestBody<'POST /cards/{card_id}/topup'> & { cardId: string };

export function createCardsApi(http: HttpClient) {
  const getCardPath = (cardId: string) => ({ card_id: cardId });
  const getTransactionPath = ({ cardId, id }: CardTransaction) => ({
    card_id: cardId,
    transaction_id: id,
  });

  return {
    listCards: () => http.request('GET /cards'),
    listClosedCards: (cursor?: string) => http.request('GET /closed-cards', { query: { cursor } }),
    listDesigns: () => http.request('GET /card-designs'),
    getCard: (cardId: string) =>
      http.request('GET /cards/{card_id}', { path: getCardPath(cardId) }),
    listTransactions: (cardId: string, query: { cursor?: string; since?: string }) =>
      http.request('GET /cards/{card_id}/transactions', { path: getCardPath(cardId), query }),
    getTransactionReceipt: (transaction: CardTransaction) =>
      http.request('GET /cards/{card_id}/transactions/{transaction_id}', {
        path: getTransactionPath(transaction),
      }),

    registerCard: (body: RequestBody<'POST /cards/register'>) =>
      http.request('POST /cards/register', { body }),
    renameCard: (cardId: string, nickname: string) =>
      http.request('PATCH /cards/{card_id}', { path: getCardPath(cardId), body: { nickname } }),
    setMainCard: (cardId: string) =>
      http.request('POST /cards/{card_id}/main', { path: getCardPath(cardId) }),
    freezeCard: (cardId: string) =>
      http.request('POST /cards/{card_id}/freeze', { path: getCardPath(cardId) }),
    unfreezeCard: (cardId: string) =>
      http.request('POST /cards/{card_id}/unfreeze', { path: getCardPath(cardId) }),
    deleteCard: (cardId: string) =>
      http.request('DELETE /cards/{card_id}', { path: getCardPath(cardId) }),
    saveAutoTopup: (cardId: string, body: RequestBody<'PUT /cards/{card_id}/autotopup'>) =>
      http.request('PUT /cards/{card_id}/autotopup', { path: getCardPath(cardId), body }),

    buyCard: (body: RequestBody<'POST /cards/mobile'>, idempotencyKey: string) =>
      http.request('POST /cards/mobile', { body, idempotencyKey }),
    topUpCard: ({ cardId, ...body }: TopupVariables, idempotencyKey: string) =>
      http.request('POST /cards/{card_id}/topup', {
        path: getCardPath(cardId),
        body,
        idempotencyKey,
      }),
    cancelTopup: (transaction: CardTransaction, idempotencyKey: string) =>
      http.request('POST /cards/{card_id}/transactions/{transaction_id}/cancel', {
        path: getTransactionPath(transaction),
        idempotencyKey,
      }),
    transferBalance: (cardId: string, targetCardId: string | null, idempotencyKey: string) =>
      http.request('POST /cards/{card_id}/transfer', {
        path: getCardPath(cardId),
        body: { targetCardId },
        idempotencyKey,
      }),
    requestCashOut: (cardId: string, bankAccount: BankAccount, idempotencyKey: string) =>
      http.request('POST /cards/{card_id}/cash-out', {
        path: getCardPath(cardId),
        body: { bankAccount },
        idempotencyKey,
      }),

    listPaymentMethods: () => http.request('GET /payment-methods'),
    removePaymentMethod: (paymentMethodId: string) =>
      http.request('DELETE /payment-methods/{payment_method_id}', {
        path: { payment_method_id: paymentMethodId },
      }),
    startPaymentMethodRegistration: () => http.request('POST /payment-method-registrations'),
    completePaymentMethodRegistration: (registrationId: string) =>
      http.request('POST /payment-method-registrations/{registration_id}/complete', {
        path: { registration_id: registrationId },
      }),
  };
}
