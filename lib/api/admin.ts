import type { HttpClient } from './httpClient';
import type { QueryParams, RequestBody, Schema } from './types';

export type Dashboard = Schema<'Dashboard'>;
export type MemberSummary = Schema<'MemberSummary'>;
export type MemberDetail = Schema<'MemberDetail'>;
export type SupportCard = Schema<'SupportCard'>;
export type SupportCardDetail = Schema<'SupportCardDetail'>;
export type CouponEvent = Schema<'CouponEvent'>;
export type CardBatch = Schema<'CardBatch'>;
export type QueuedCashOut = Schema<'QueuedCashOut'>;
export type CashOutStatus = QueuedCashOut['cashOut']['status'];
export type RefusedRefund = Schema<'RefusedRefund'>;
export type AuditEntry = Schema<'AuditEntry'>;
export type AuditChange = Schema<'AuditChange'>;
export type AuditFilter = NonNullable<QueryParams<'GET /admin/audit-log'>>;
export type SettlementQuery = QueryParams<'GET /admin/reports/settlement'>;
export type RoleAssignment = Schema<'RoleAssignment'>;
export type PhoneReplacement = Schema<'PhoneReplacement'>;
export type StampAdjustment = Schema<'StampAdjustment'>;
export type Level = Schema<'User'>['level'];

function createChainReportApi(http: HttpClient) {
  return {
    getDashboard: (dayCount: number) =>
      http.request('GET /admin/dashboard', { query: { dayCount } }),
    listTopStores: (dayCount: number) =>
      http.request('GET /admin/reports/top-stores', { query: { dayCount } }),
    exportSettlement: (query: SettlementQuery) =>
      http.download('GET /admin/reports/settlement', { query }),
    searchAuditLog: (query: AuditFilter) => http.request('GET /admin/audit-log', { query }),
  };
}

function createMemberApi(http: HttpClient) {
  return {
    searchMembers: (query: string, cursor?: string) =>
      http.request('GET /admin/members', { query: { query, cursor } }),
    searchEmployees: (query: string, cursor?: string) =>
      http.request('GET /admin/employees', { query: { query, cursor } }),
    getMember: (userId: string) =>
      http.request('GET /admin/members/{user_id}', { path: { user_id: userId } }),
    listMemberOrders: (userId: string, cursor?: string) =>
      http.request('GET /admin/members/{user_id}/orders', {
        path: { user_id: userId },
        query: { cursor },
      }),
    listMemberRewards: (userId: string, cursor?: string) =>
      http.request('GET /admin/members/{user_id}/rewards', {
        path: { user_id: userId },
        query: { cursor },
      }),
    assignRole: (userId: string, body: RoleAssignment) =>
      http.request('PUT /admin/members/{user_id}/role', { path: { user_id: userId }, body }),
    replacePhone: (userId: string, body: PhoneReplacement) =>
      http.request('PUT /admin/members/{user_id}/phone', { path: { user_id: userId }, body }),
    adjustStamps: (userId: string, body: StampAdjustment, idempotencyKey: string) =>
      http.request('POST /admin/members/{user_id}/stamp-adjustments', {
        path: { user_id: userId },
        body,
        idempotencyKey,
      }),
  };
}

function createCardApi(http: HttpClient) {
  return {
    searchCards: (number: string) => http.request('GET /admin/cards', { query: { number } }),
    getCard: (cardId: string) =>
      http.request('GET /admin/cards/{card_id}', { path: { card_id: cardId } }),
    listCardTransactions: (cardId: string, cursor?: string) =>
      http.request('GET /admin/cards/{card_id}/transactions', {
        path: { card_id: cardId },
        query: { cursor },
      }),
    freezeCard: (cardId: string) =>
      http.request('POST /admin/cards/{card_id}/freeze', { path: { card_id: cardId } }),
    unfreezeCard: (cardId: string) =>
      http.request('POST /admin/cards/{card_id}/unfreeze', { path: { card_id: cardId } }),
    listCardBatches: (cursor?: string) =>
      http.request('GET /admin/card-batches', { query: { cursor } }),
    createCardBatch: (body: RequestBody<'POST /admin/card-batches'>, idempotencyKey: string) =>
      http.request('POST /admin/card-batches', { body, idempotencyKey }),
    exportCardBatch: (batchId: string) =>
      http.download('GET /admin/card-batches/{batch_id}/workbook', { path: { batch_id: batchId } }),
    confirmCardBatch: (batchId: string) =>
      http.request('POST /admin/card-batches/{batch_id}/confirm', { path: { batch_id: batchId } }),
  };
}

function createCouponEventApi(http: HttpClient) {
  return {
    listCouponEvents: (cursor?: string) =>
      http.request('GET /admin/coupon-events', { query: { cursor } }),
    listIssuableTemplates: () =>
      http.request('GET /admin/coupon-templates', { query: { limit: 100 } }),
    countAudience: (level?: Level) =>
      http.request('GET /admin/coupon-events/audience', { query: { level } }),
    startCouponEvent: (body: RequestBody<'POST /admin/coupon-events'>, idempotencyKey: string) =>
      http.request('POST /admin/coupon-events', { body, idempotencyKey }),
    stopCouponEvent: (eventId: string) =>
      http.request('POST /admin/coupon-events/{event_id}/stop', { path: { event_id: eventId } }),
  };
}

function createPayoutApi(http: HttpClient) {
  return {
    listCashOuts: (status: CashOutStatus, cursor?: string) =>
      http.request('GET /admin/cash-outs', { query: { status, cursor } }),
    payCashOut: (cashOutId: string) =>
      http.request('POST /admin/cash-outs/{cash_out_id}/pay', { path: { cash_out_id: cashOutId } }),
    rejectCashOut: (cashOutId: string, reason: string) =>
      http.request('POST /admin/cash-outs/{cash_out_id}/reject', {
        path: { cash_out_id: cashOutId },
        body: { reason },
      }),
    listRefusedRefunds: (cursor?: string) =>
      http.request('GET /admin/refused-refunds', { query: { cursor } }),
    retryRefund: (paymentId: string) =>
      http.request('POST /admin/refused-refunds/{payment_id}/retry', {
        path: { payment_id: paymentId },
      }),
    repayRefund: (paymentId: string) =>
      http.request('POST /admin/refused-refunds/{payment_id}/repay', {
        path: { payment_id: paymentId },
      }),
  };
}

export function createAdminApi(http: HttpClient) {
  return {
    ...createChainReportApi(http),
    ...createMemberApi(http),
    ...createCardApi(http),
    ...createCouponEventApi(http),
    ...createPayoutApi(http),
  };
}
