import { createMemoryStorage } from '@/testing/memoryStorage';

import { ApiRequestError, type ErrorCode } from '../errors';
import { createMoneyRequestSender } from '../moneyRequests';
import type { Schema } from '../types';

function createError(code: ErrorCode, statusCode?: number) {
  return new ApiRequestError({ code, message: code, statusCode });
}

function buildLookup(overrides: Partial<Schema<'IdempotentRequest'>>): Schema<'IdempotentRequest'> {
  const body = { id: 'order-1' };
  return { state: 'completed', operation: 'placeOrder', statusCode: 201, body, ...overrides };
}

function createTestSender({ isOnline = true } = {}) {
  const storage = createMemoryStorage();
  const getIdempotencyKey = jest.fn<Promise<Schema<'IdempotentRequest'>>, [string]>();
  let keyCount = 0;
  const sendMoneyRequest = createMoneyRequestSender({
    userId: 'user-1',
    storage,
    getIdempotencyKey,
    createUuid: () => `key-${(keyCount += 1)}`,
    isOnline: () => isOnline,
  });
  return { storage, getIdempotencyKey, sendMoneyRequest, send: jest.fn(async () => 'paid') };
}

async function createSenderAfterFailure(error = createError('CONNECTION_REQUIRED')) {
  const sender = createTestSender();
  await expect(sender.sendMoneyRequest(() => Promise.reject(error))).rejects.toThrow();
  return sender;
}

test('the key is stored before the request is sent', async () => {
  const { storage, sendMoneyRequest } = createTestSender();

  const storedKeys = await sendMoneyRequest(async () => [...storage.items.values()]);

  expect(storedKeys).toEqual(['key-1']);
});

test('an offline request is refused without being sent or stored', async () => {
  const { storage, send, sendMoneyRequest } = createTestSender({ isOnline: false });

  await expect(sendMoneyRequest(send)).rejects.toMatchObject({ code: 'CONNECTION_REQUIRED' });

  expect(send).not.toHaveBeenCalled();
  expect(storage.items.size).toBe(0);
});

test('a request with no answer fails as unconfirmed', async () => {
  const { sendMoneyRequest } = createTestSender();

  const request = sendMoneyRequest(() => Promise.reject(createError('CONNECTION_REQUIRED')));

  await expect(request).rejects.toMatchObject({ code: 'PAYMENT_UNCONFIRMED' });
});

test('a second request is refused while the first is in flight', async () => {
  const { send, sendMoneyRequest } = createTestSender();
  void sendMoneyRequest(() => new Promise(() => {}));

  await expect(sendMoneyRequest(send)).rejects.toMatchObject({ code: 'REQUEST_IN_PROGRESS' });
});

test('a refusal settles its key', async () => {
  const { storage } = await createSenderAfterFailure(createError('PAYMENT_DECLINED', 409));

  expect(storage.items.size).toBe(0);
});

test.each([
  ['INTERNAL_ERROR', 500],
  ['SERVICE_UNAVAILABLE', 503],
  ['REQUEST_IN_PROGRESS', 409],
] as const)('%s keeps the key, because the outcome is unknown', async (code, statusCode) => {
  const { storage } = await createSenderAfterFailure(createError(code, statusCode));

  expect([...storage.items.values()]).toEqual(['key-1']);
});

describe('after a request with no answer', () => {
  test('the next one is not sent if the first succeeded', async () => {
    const { getIdempotencyKey, send, sendMoneyRequest } = await createSenderAfterFailure();
    getIdempotencyKey.mockResolvedValue(buildLookup({}));

    await expect(sendMoneyRequest(send)).rejects.toMatchObject({
      code: 'PREVIOUS_REQUEST_SUCCEEDED',
      details: { operation: 'placeOrder', resourceId: 'order-1' },
    });
    expect(send).not.toHaveBeenCalled();
  });

  test('the next one is not sent while the first is pending', async () => {
    const { getIdempotencyKey, send, sendMoneyRequest } = await createSenderAfterFailure();
    getIdempotencyKey.mockResolvedValue(buildLookup({ state: 'pending', statusCode: null }));

    await expect(sendMoneyRequest(send)).rejects.toMatchObject({ code: 'REQUEST_IN_PROGRESS' });
    expect(send).not.toHaveBeenCalled();
  });

  test('the next one is not sent if the lookup gets no answer', async () => {
    const { getIdempotencyKey, send, sendMoneyRequest } = await createSenderAfterFailure();
    getIdempotencyKey.mockRejectedValue(createError('CONNECTION_REQUIRED'));

    await expect(sendMoneyRequest(send)).rejects.toMatchObject({ code: 'CONNECTION_REQUIRED' });
    expect(send).not.toHaveBeenCalled();
  });

  test('the next one is sent with a new key if the first was refused', async () => {
    const { getIdempotencyKey, send, sendMoneyRequest } = await createSenderAfterFailure();
    getIdempotencyKey.mockResolvedValue(buildLookup({ statusCode: 409 }));

    await sendMoneyRequest(send);

    expect(send).toHaveBeenCalledWith('key-2');
  });

  test('the next one is sent with a new key if the server never saw the first', async () => {
    const { getIdempotencyKey, send, sendMoneyRequest } = await createSenderAfterFailure();
    getIdempotencyKey.mockRejectedValue(createError('NOT_FOUND', 404));

    await sendMoneyRequest(send);

    expect(send).toHaveBeenCalledWith('key-2');
  });
});
