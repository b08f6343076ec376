import { screen } from '@testing-library/react-native';

import type { Gift, GiftPreview } from '@/lib/api/gifts';
import { rejectWith } from '@/testing/fakeApi';
import { buildGift, buildGiftPreview, CLAIM_CODE } from '@/testing/fixtures/gifts';
import { buildUser } from '@/testing/fixtures/users';
import { pressControl } from '@/testing/interactions';
import { renderApp, type RenderAppOptions } from '@/testing/renderApp';
import type { GiftListTab } from '@/types/navigation/gifts';

const CANCELLED = { status: 'refunded', isCancelled: true } as const;

function renderClaim(preview: GiftPreview, options?: RenderAppOptions) {
  return renderApp({
    routes: [{ name: 'GiftClaim', params: { claimCode: CLAIM_CODE } }],
    responses: { 'GET /gifts/{claim_code}': preview },
    ...options,
  });
}

function renderList(tab: GiftListTab, items: Gift[], options?: RenderAppOptions) {
  return renderApp({
    routes: [{ name: 'GiftList', params: { tab } }],
    responses: { [`GET /gifts/${tab}`]: { items, nextCursor: null } },
    ...options,
  });
}

describe('Gift claim', () => {
  test('shows the sender, the amount and the message', async () => {
    await renderClaim(buildGiftPreview('recipient'));

    expect(await screen.findByText(/모카홀릭님이\s한잔을 보냈어요/)).toBeOnTheScreen();
    expect(screen.getByText(/30,000/)).toBeOnTheScreen();
    expect(screen.getByText('생일 축하해!')).toBeOnTheScreen();
  });

  test('offers the card after the gift is accepted', async () => {
    const { api } = await renderClaim(buildGiftPreview('recipient'));
    api.setResponses({
      'POST /gifts/{claim_code}/claim': buildGift({ status: 'claimed' }),
      'GET /gifts/{claim_code}': buildGiftPreview('recipient', { status: 'claimed' }),
    });

    await pressControl('선물 받기');

    expect(await screen.findByRole('button', { name: '카드 보기' })).toBeOnTheScreen();
  });

  test('counts up to the amount of an accepted gift', async () => {
    await renderClaim(buildGiftPreview('recipient', { status: 'claimed' }));

    expect(await screen.findByText('+30,000원')).toBeOnTheScreen();
  });

  test('says how much to spend first when the gift exceeds the balance limit', async () => {
    const { api } = await renderClaim(buildGiftPreview('recipient'));
    const refusal = rejectWith(409, 'BALANCE_LIMIT_EXCEEDED', { remainingAllowance: 20_000 });
    api.setResponses({ 'POST /gifts/{claim_code}/claim': refusal });

    await pressControl('선물 받기');

    expect(await screen.findByText(/10,000원 이상 쓴 뒤 2월 9일까지/)).toBeOnTheScreen();
  });

  test('shows the cancellation when the sender cancelled just before the claim', async () => {
    const { api } = await renderClaim(buildGiftPreview('recipient'));
    api.setResponses({
      'POST /gifts/{claim_code}/claim': rejectWith(409, 'GIFT_CANCELLED'),
      'GET /gifts/{claim_code}': buildGiftPreview('recipient', CANCELLED),
    });

    await pressControl('선물 받기');

    expect(await screen.findByText(/취소된\s선물이에요/)).toBeOnTheScreen();
  });

  test.each([
    [buildGiftPreview('recipient', { status: 'expired' }), /받는 기한이\s지난/],
    [buildGiftPreview('recipient', { status: 'refunded' }), /받는 기한이\s지난/],
    [buildGiftPreview('other', { status: 'claimed' }), /이미 전달된/],
    [buildGiftPreview('other'), /끝자리가 6789인 번호/],
    [buildGiftPreview('sender'), /아직 받지 않은/],
  ])('explains a gift that cannot be accepted (%#)', async (preview, expectedText) => {
    await renderClaim(preview);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '선물 받기' })).toBeNull();
  });

  test('leads an e-mail member to add a phone number', async () => {
    await renderClaim(buildGiftPreview('other'), { user: buildUser({ phone: null }) });

    await pressControl('휴대폰 번호 추가하기');

    expect(await screen.findByPlaceholderText('010-0000-0000')).toBeOnTheScreen();
  });

  test('explains a link that matches no gift', async () => {
    await renderClaim(buildGiftPreview('other'), { responses: {} });

    expect(await screen.findByText('선물을 찾을 수 없어요')).toBeOnTheScreen();
  });

  test('asks for a connection while offline', async () => {
    await renderClaim(buildGiftPreview('recipient'), { isOffline: true });

    expect(await screen.findByText('인터넷 연결이 필요해요')).toBeOnTheScreen();
  });
});

describe('Gift list', () => {
  test('opens a waiting gift without its link', async () => {
    const { api } = await renderList('received', [buildGift()]);
    api.setResponses({ 'GET /gifts/{claim_code}': buildGiftPreview('recipient') });

    await pressControl('선물 열어 보기');

    expect(await screen.findByRole('button', { name: '선물 받기' })).toBeOnTheScreen();
  });

  test('shares the link of an unclaimed gift again', async () => {
    const { services } = await renderList('sent', [buildGift()]);

    await pressControl('링크 다시 보내기');

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(CLAIM_CODE));
  });

  test('shows a gift as refunded once its cancellation is confirmed', async () => {
    const { api } = await renderList('sent', [buildGift()]);
    await pressControl('선물 취소');
    api.setResponses({
      'POST /gifts/{claim_code}/cancel': buildGift(CANCELLED),
      'GET /gifts/sent': { items: [buildGift(CANCELLED)], nextCursor: null },
    });

    await pressControl('선물 취소');

    expect(await screen.findByText('취소 · 환불됨')).toBeOnTheScreen();
  });

  test('acceptance 11: a gift that expired shows as refunded', async () => {
    await renderList('sent', [buildGift({ status: 'refunded' })]);

    expect(await screen.findByText('기한 지남 · 환불됨')).toBeOnTheScreen();
  });

  test('follows a claim by the recipient at once', async () => {
    const { api, device } = await renderList('sent', [buildGift()]);
    await screen.findByText('2월 9일까지');
    api.setResponses({
      'GET /gifts/sent': { items: [buildGift({ status: 'claimed' })], nextCursor: null },
    });

    await device.emitChange({ topic: 'gift', id: 'gift-1' });

    expect(await screen.findByText('받음')).toBeOnTheScreen();
  });

  test('tells an e-mail member with no gifts to add a phone number', async () => {
    await renderList('received', [], { user: buildUser({ phone: null }) });

    expect(await screen.findByRole('button', { name: '휴대폰 번호 추가하기' })).toBeOnTheScreen();
  });
});
