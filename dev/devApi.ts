import axios from 'axios';

import type { KeyValueStorage } from '@/lib/device/types';
import { createSessionStore, type Session } from '@/stores/sessionStore';

import { devConfig } from './environment';

/** A client for the routes that only the dev server has. */
export const devHttp = axios.create({ baseURL: devConfig.apiUrl, timeout: 15_000 });

interface TestCard {
  number: string;
  pin: string;
  balance: number;
  barcode: string;
  isSold: boolean;
}

export async function signInAs(secureStorage: KeyValueStorage, identifier: string): Promise<void> {
  const { data } = await devHttp.post<Session>('/dev/sessions', { identifier });
  createSessionStore(secureStorage).getState().startSession(data);
}

export async function fetchLatestMessage(): Promise<string | undefined> {
  const { data } = await devHttp.get<{ items: { recipient: string; body: string }[] }>(
    '/dev/messages',
  );
  const [message] = data.items;
  return message && `${message.recipient}\n${message.body}`;
}

export async function fetchTestCards(): Promise<TestCard[]> {
  return (await devHttp.get<{ items: TestCard[] }>('/dev/test-cards')).data.items;
}

export async function advanceOrder(secureStorage: KeyValueStorage): Promise<void> {
  const sessionStore = createSessionStore(secureStorage);
  await sessionStore.persist.rehydrate();
  const headers = { Authorization: `Bearer ${sessionStore.getState().session?.accessToken}` };
  await devHttp.post('/dev/orders/advance', undefined, { headers });
}
