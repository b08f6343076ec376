import type { Account } from './accounts';

export const STAFF_STORE_NAME = '성수 DT점';

export async function findStoreId(account: Account, name: string): Promise<string> {
  const { items } = await account.request('GET /stores', {});
  const store = items.find((candidate) => candidate.name === name);
  if (!store) throw new Error(`The seed has no store named ${name}.`);
  return store.id;
}

export async function findMenuItemId(account: Account, name: string): Promise<string> {
  const { items } = await account.request('GET /menu', {});
  const item = items.find((candidate) => candidate.name === name);
  if (!item) throw new Error(`The seed has no menu item named ${name}.`);
  return item.id;
}
