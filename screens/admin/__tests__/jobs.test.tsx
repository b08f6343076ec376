import { fireEvent, screen } from '@testing-library/react-native';

import { type FakeResponses, rejectWith } from '@/testing/fakeApi';
import { buildPage } from '@/testing/fixtures/account';
import {
  buildCardBatch,
  buildCouponEvent,
  buildMemberDetail,
  buildQueuedCashOut,
  buildRefusedRefund,
} from '@/testing/fixtures/admin';
import { buildCouponTemplate } from '@/testing/fixtures/editors';
import { buildOperatorUser } from '@/testing/fixtures/users';
import { enterText, pressControl } from '@/testing/interactions';
import { renderAdmin } from '@/testing/renderAdmin';
import { advanceTime } from '@/testing/renderApp';

describe('event coupons', () => {
  const LIST_ROUTE = 'GET /admin/coupon-events';
  const START_ROUTE = 'POST /admin/coupon-events';
  const runningEvent = buildCouponEvent({ status: 'running', issuedCount: 500 });
  const template = buildCouponTemplate({ name: '단골 감사 쿠폰' });

  async function chooseCoupon() {
    const app = await renderAdmin(
      { name: 'AdminCouponEventForm' },
      {
        'GET /admin/coupon-templates': buildPage([template]),
        'GET /admin/coupon-events/audience': { recipientCount: 1200 },
        'GET /admin/members': buildPage([buildMemberDetail()]),
        [START_ROUTE]: runningEvent,
        [LIST_ROUTE]: buildPage([runningEvent]),
      },
    );
    await pressControl(/선택해 주세요/);
    await pressControl(/단골 감사 쿠폰/, 'radio');
    return app;
  }

  test('the form says how many members a level has', async () => {
    await chooseCoupon();

    await pressControl('등급별', 'radio');

    expect(await screen.findByText('지금 기준으로 1,200명이 받아요.')).toBeOnTheScreen();
  });

  test('a coupon goes to the member chosen in the search', async () => {
    const { api } = await chooseCoupon();
    await pressControl('회원 선택');
    await pressControl(/라떼러버/);

    await pressControl('확인하고 보내기');
    await pressControl('보내기');

    expect(api.getRequests(START_ROUTE)[0]?.body).toEqual({
      templateId: 'template-1',
      audience: 'member',
      userId: 'user-1',
    });
  });

  test('a double tap sends one event', async () => {
    const { api } = await chooseCoupon();
    await pressControl('전체 회원', 'radio');
    await pressControl('확인하고 보내기');

    const sendButton = screen.getByRole('button', { name: '보내기' });
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await advanceTime(500);

    expect(api.getRequests(START_ROUTE)).toHaveLength(1);
  });

  test('the progress updates until the event is complete', async () => {
    const { api } = await renderAdmin(
      { name: 'AdminCouponEventList' },
      { [LIST_ROUTE]: buildPage([runningEvent]) },
    );
    await screen.findByText('1,200명 중 500명');

    api.setResponses({ [LIST_ROUTE]: buildPage([buildCouponEvent()]) });
    await advanceTime(10_000);

    expect(screen.getByText('1,200명에게 보냈어요')).toBeOnTheScreen();
    expect(api.getRequests(LIST_ROUTE)).toHaveLength(2);
  });

  test('a running event is stopped after a confirmation', async () => {
    const stopRoute = 'POST /admin/coupon-events/{event_id}/stop';
    const { api } = await renderAdmin(
      { name: 'AdminCouponEventList' },
      { [LIST_ROUTE]: buildPage([runningEvent]), [stopRoute]: runningEvent },
    );

    await pressControl('보내기 중단');
    await pressControl('중단하기');

    expect(api.getRequests(stopRoute)[0]?.path).toEqual({ event_id: 'event-1' });
  });
});

describe('card batches', () => {
  const LIST_ROUTE = 'GET /admin/card-batches';
  const CREATE_ROUTE = 'POST /admin/card-batches';

  async function submitBatch(cardCount: string) {
    const app = await renderAdmin(
      { name: 'AdminCardBatchForm' },
      { [CREATE_ROUTE]: buildCardBatch(), [LIST_ROUTE]: buildPage([buildCardBatch()]) },
    );
    await enterText('묶음 이름', '봄 시즌 1차');
    await enterText('수량', cardCount);
    await pressControl('카드 발행하기');
    return app;
  }

  test('a confirmed batch is issued', async () => {
    const { api } = await submitBatch('1,500');

    await pressControl('발행하기');

    expect(api.getRequests(CREATE_ROUTE)[0]?.body).toEqual({
      name: '봄 시즌 1차',
      design: 'moon-jar',
      cardCount: 1500,
    });
  });

  test('a batch over the limit is refused before the confirmation', async () => {
    await submitBatch('5001');

    expect(screen.getByText('1~5,000 사이로 입력해 주세요.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '발행하기' })).toBeNull();
  });

  function renderNewBatch() {
    return renderAdmin(
      { name: 'AdminCardBatchList' },
      {
        [LIST_ROUTE]: buildPage([buildCardBatch()]),
        'GET /admin/card-batches/{batch_id}/workbook': undefined,
      },
    );
  }

  test('the print file goes to the share sheet', async () => {
    const { services } = await renderNewBatch();

    await pressControl('인쇄 파일 받기');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test('receipt can be confirmed only after the export', async () => {
    const { api } = await renderNewBatch();
    await screen.findByText('봄 시즌 1차');
    expect(screen.queryByRole('button', { name: '입고 확인' })).toBeNull();
    api.setResponses({
      [LIST_ROUTE]: buildPage([buildCardBatch({ exportedAt: '2027-01-09T06:00:00Z' })]),
    });

    await pressControl('인쇄 파일 받기');

    expect(await screen.findByRole('button', { name: '입고 확인' })).toBeOnTheScreen();
  });
});

describe('cash-outs', () => {
  const LIST_ROUTE = 'GET /admin/cash-outs';
  const PAY_ROUTE = 'POST /admin/cash-outs/{cash_out_id}/pay';
  const REJECT_ROUTE = 'POST /admin/cash-outs/{cash_out_id}/reject';

  function renderCashOuts(responses: FakeResponses = {}) {
    const request = buildQueuedCashOut();
    return renderAdmin(
      { name: 'AdminCashOutList' },
      {
        [LIST_ROUTE]: buildPage([request]),
        [PAY_ROUTE]: request.cashOut,
        [REJECT_ROUTE]: request.cashOut,
        ...responses,
      },
    );
  }

  test('a paid request leaves the queue', async () => {
    const { api } = await renderCashOuts();
    await pressControl('송금 완료');
    api.setResponses({ [LIST_ROUTE]: buildPage([]) });

    await pressControl('송금했어요');

    expect(api.getRequests(PAY_ROUTE)).toHaveLength(1);
    expect(await screen.findByText('기다리는 요청이 없어요')).toBeOnTheScreen();
  });

  test('paying for a deletion warns that the account is erased', async () => {
    await renderCashOuts({ [LIST_ROUTE]: buildPage([buildQueuedCashOut({ cardId: null })]) });

    await pressControl('송금 완료');

    expect(await screen.findByText(/개인정보가 지워지고/)).toBeOnTheScreen();
  });

  test("an operator's own request offers no action", async () => {
    await renderCashOuts({
      [LIST_ROUTE]: buildPage([{ ...buildQueuedCashOut(), member: buildOperatorUser() }]),
    });

    await screen.findByText(/다른 운영자가 처리해야 해요/);

    expect(screen.queryByRole('button', { name: '송금 완료' })).toBeNull();
  });

  test('a rejection sends its reason', async () => {
    const { api } = await renderCashOuts();
    await pressControl('반려');
    await enterText('사유', '예금주가 달라요');

    await pressControl('반려하기');

    expect(api.getRequests(REJECT_ROUTE)[0]?.body).toEqual({ reason: '예금주가 달라요' });
  });

  test('a typed reason is kept when the sheet is closed and reopened', async () => {
    await renderCashOuts();
    await pressControl('반려');
    await enterText('사유', '예금주가 달라요');

    await pressControl('닫기');
    await pressControl('반려');

    expect(screen.getByDisplayValue('예금주가 달라요')).toBeOnTheScreen();
  });
});

describe('refused refunds', () => {
  const REPAY_ROUTE = 'POST /admin/refused-refunds/{payment_id}/repay';

  function renderRefunds(responses: FakeResponses) {
    return renderAdmin(
      { name: 'AdminRefusedRefundList' },
      { 'GET /admin/refused-refunds': buildPage([buildRefusedRefund()]), ...responses },
    );
  }

  test('a retry asks the server for that payment', async () => {
    const retryRoute = 'POST /admin/refused-refunds/{payment_id}/retry';
    const { api } = await renderRefunds({ [retryRoute]: undefined });

    await pressControl('취소 다시 요청');
    await pressControl('요청하기');

    expect(api.getRequests(retryRoute)[0]?.path).toEqual({ payment_id: 'payment-1' });
  });

  test('a refund that another operator handled says so', async () => {
    await renderRefunds({ [REPAY_ROUTE]: rejectWith(409, 'REFUND_ALREADY_RESOLVED') });

    await pressControl('직접 환불함');
    await pressControl('돌려줬어요');

    expect(await screen.findByText('이미 처리된 환불이에요.')).toBeOnTheScreen();
  });
});
