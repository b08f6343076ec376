import { screen } from '@testing-library/react-native';

import type { Receipt } from '@/lib/api/counter';
import { type FakeResponses, rejectWith } from '@/testing/fakeApi';
import { buildPaymentReceipt, buildTopupReceipt } from '@/testing/fixtures/counter';
import { buildStaffUser } from '@/testing/fixtures/users';
import { pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const REVERSED = { reversedAt: '2027-01-10T09:05:00+09:00', isReversible: false };

function renderReceipts(items: Receipt[], responses?: FakeResponses) {
  return renderApp({
    user: buildStaffUser(),
    routes: [{ name: 'StoreReceipts' }],
    responses: { 'GET /staff/receipts': { items, nextCursor: null }, ...responses },
  });
}

test('says that a store has no transactions yet', async () => {
  await renderReceipts([]);

  expect(await screen.findByText('아직 거래가 없어요')).toBeOnTheScreen();
});

test('marks a payment as refunded in its receipt and in the list', async () => {
  const refundedReceipt = buildPaymentReceipt(REVERSED);
  const { api } = await renderReceipts([buildPaymentReceipt()]);
  await pressControl(/3017/);
  api.setResponses({
    'POST /staff/payments/{payment_id}/refund': refundedReceipt,
    'GET /staff/receipts': { items: [refundedReceipt], nextCursor: null },
  });

  await pressControl('환불하기');
  await pressControl('환불하기');

  expect(screen.getAllByText('환불됨', { includeHiddenElements: true })).toHaveLength(2);
});

test('reminds staff to return the money of a cancelled top-up', async () => {
  await renderReceipts([buildTopupReceipt()]);
  await pressControl(/3017/);

  await pressControl('충전 취소');

  expect(screen.getByText(/10,000원은 포스에서 돌려드려야 해요/)).toBeOnTheScreen();
});

test('shows the refusal of a cancellation', async () => {
  await renderReceipts([buildTopupReceipt()], {
    'POST /staff/topups/{topup_id}/cancel': rejectWith(403, 'SELF_SERVICE_FORBIDDEN'),
  });
  await pressControl(/3017/);

  await pressControl('충전 취소');
  await pressControl('충전 취소');

  expect(screen.getByText(/다른 직원에게 요청해 주세요/)).toBeOnTheScreen();
});

test('says why an old payment cannot be refunded', async () => {
  await renderReceipts([buildPaymentReceipt({ isReversible: false })]);

  await pressControl(/3017/);

  expect(screen.getByText('환불은 결제 후 7일까지 할 수 있어요.')).toBeOnTheScreen();
});
