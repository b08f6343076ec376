import { randomInt, randomUUID } from 'node:crypto';

import axios from 'axios';

import type { CardDesign } from '@/lib/api/cards';
import { createHttpClient, type HttpClient } from '@/lib/api/httpClient';
import type { Session } from '@/stores/sessionStore';

import { API_URL } from './environment';

axios.defaults.proxy = false;

/** As long as a nickname can be, with no space to wrap at. */
export const LONG_NICKNAME = '아이스아메리카노만마시는아주긴이름의회원';

export interface Account extends Session {
  /** Calls the real API as this account, to arrange or check what a test does not do on screen. */
  request: HttpClient['request'];
}

function createClient(accessToken?: string): HttpClient {
  return createHttpClient({
    apiUrl: API_URL,
    getAccessToken: () => accessToken,
    getLanguage: () => 'ko',
    isNetworkConnected: () => true,
    onUnauthorized() {},
    onReachabilityChange() {},
  });
}

function createAccount(session: Session): Account {
  return { ...session, request: createClient(session.accessToken).request };
}

/** Calls a route of the dev server, such as `/dev/orders/advance`. */
export async function postDevRoute<Result>(path: string, body?: object, account?: Account) {
  const headers = account && { Authorization: `Bearer ${account.accessToken}` };
  return (await axios.post<Result>(`${API_URL}${path}`, body, { headers })).data;
}

/** A seeded account. Tests share these, so one that changes balances uses `createMember`. */
export async function signInAs(name: 'member' | 'friend' | 'staff' | 'operator'): Promise<Account> {
  const identifier = `${name}@example.com`;
  return createAccount(await postDevRoute<Session>('/dev/sessions', { identifier }));
}

export function createPhoneNumber(): string {
  return `010${randomInt(20_000_000, 100_000_000)}`;
}

/** The one-time code in the latest fake SMS or mail to `recipient`. */
export async function readSignInCode(recipient: string): Promise<string> {
  const { data } = await axios.get<{ items: { body: string }[] }>(`${API_URL}/dev/messages`, {
    params: { recipient },
  });
  const code = data.items[0]?.body.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The outbox has no code for ${recipient}.`);
  return code;
}

/** Signs up a member who has no cards. */
export async function createMember({
  identifier = createPhoneNumber(),
  nickname = '새회원',
} = {}): Promise<Account> {
  return createAccount(await postDevRoute<Session>('/dev/sessions', { identifier, nickname }));
}

export function addPaymentMethod(
  account: Account,
  behavior: 'approve' | 'decline' | 'timeout' = 'approve',
) {
  return postDevRoute<{ id: string }>('/dev/payment-methods', { behavior }, account);
}

/** Adds a payment method that approves, and buys a mobile card with it. */
export async function buyCard(account: Account, amount = 50_000, design: CardDesign = 'moon-jar') {
  const { id: paymentMethodId } = await addPaymentMethod(account);
  return account.request('POST /cards/mobile', {
    body: { design, amount, paymentMethodId },
    idempotencyKey: randomUUID(),
  });
}
