import type { KeyValueStorage } from '@/lib/device/types';

import { ApiRequestError, hasErrorCode } from './errors';
import type { SystemApi } from './system';

interface MoneyRequestSenderOptions {
  userId: string;
  storage: KeyValueStorage;
  createUuid(): string;
  getIdempotencyKey: SystemApi['getIdempotencyKey'];
  isOnline(): boolean;
}

/**
 * Returns the function through which one member's money requests go, one at a time. A request's
 * key stays in `storage` until its outcome is known, across restarts and sign-outs, and no other
 * request is sent before that. Nothing is ever queued or resent.
 */
export function createMoneyRequestSender(options: MoneyRequestSenderOptions) {
  const { storage } = options;
  const storageKey = `idempotencyKey.${options.userId}`;
  let isSending = false;

  async function resolvePreviousRequest(): Promise<void> {
    const key = await storage.getItem(storageKey);
    if (!key) return;
    // The lookup voids an unknown key on the server, so a delayed request cannot run later.
    const previous = await options.getIdempotencyKey(key).catch(ignoreNotFound);
    if (previous?.state === 'pending') throw createInProgressError();
    await storage.removeItem(storageKey);
    if (previous?.statusCode && previous.statusCode < 300) {
      throw new ApiRequestError({
        code: 'PREVIOUS_REQUEST_SUCCEEDED',
        message: `The unanswered ${previous.operation} request succeeded; this one was not sent.`,
        details: { operation: previous.operation, resourceId: previous.body?.id },
      });
    }
  }

  async function sendWithNewKey<Result>(send: (key: string) => Promise<Result>): Promise<Result> {
    const key = options.createUuid();
    await storage.setItem(storageKey, key);
    const result = await send(key).catch(async (error: unknown) => {
      if (isFinalRefusal(error)) await storage.removeItem(storageKey);
      if (!hasErrorCode(error, 'CONNECTION_REQUIRED')) throw error;
      throw new ApiRequestError({ code: 'PAYMENT_UNCONFIRMED', message: error.message });
    });
    await storage.removeItem(storageKey);
    return result;
  }

  return async function sendMoneyRequest<Result>(send: (key: string) => Promise<Result>) {
    if (isSending) throw createInProgressError();
    if (!options.isOnline()) {
      throw new ApiRequestError({ code: 'CONNECTION_REQUIRED', message: 'The app is offline.' });
    }
    isSending = true;
    try {
      await resolvePreviousRequest();
      return await sendWithNewKey(send);
    } finally {
      isSending = false;
    }
  };
}

/** After no answer or a 5xx, the money may or may not have moved. */
function isFinalRefusal(error: unknown): boolean {
  if (!(error instanceof ApiRequestError) || error.statusCode === undefined) return false;
  return error.statusCode < 500 && error.code !== 'REQUEST_IN_PROGRESS';
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof ApiRequestError && error.statusCode === 404) return null;
  throw error;
}

function createInProgressError(): ApiRequestError {
  return new ApiRequestError({
    code: 'REQUEST_IN_PROGRESS',
    message: 'An earlier money request is still running.',
  });
}
