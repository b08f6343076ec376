import { screen } from '@testing-library/react-native';

import type { CouponTemplate } from '@/lib/api/editors';
import { type FakeResponses, rejectWith } from '@/testing/fakeApi';
import { buildNotice, buildPage } from '@/testing/fixtures/account';
import { buildCouponTemplate, buildLevelBenefit } from '@/testing/fixtures/editors';
import { enterText, pressControl } from '@/testing/interactions';
import { renderEditor } from '@/testing/renderEditor';

describe('coupon templates', () => {
  const UPDATE_ROUTE = 'PUT /admin/coupon-templates/{template_id}';
  const LEVEL_IN_USE = rejectWith(422, 'INVALID_INPUT', { fields: { level: ['In use.'] } });

  async function renderForm(
    overrides: Partial<CouponTemplate> = {},
    responses: FakeResponses = {},
  ) {
    const template = buildCouponTemplate(overrides);
    const app = await renderEditor([{ name: 'AdminCouponTemplateList' }], {
      'GET /admin/coupon-templates': buildPage([template]),
      'GET /admin/coupon-templates/{template_id}': template,
      [UPDATE_ROUTE]: template,
      ...responses,
    });
    await pressControl(/가입 축하 쿠폰/);
    return app;
  }

  test('a discount needs an amount', async () => {
    await renderForm();
    await enterText('할인 금액', '');
    await pressControl('저장하기');
    expect(screen.getByText('숫자를 입력해 주세요.')).toBeOnTheScreen();
  });

  test('a free drink without a cap is saved with the value 0', async () => {
    const { api } = await renderForm();
    await enterText('할인 금액', '');
    await pressControl('저장하기');
    await pressControl('무료 음료', 'radio');
    await pressControl('저장하기');
    expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({ kind: 'free_drink', value: 0 });
  });

  test('a level that has a template is refused beside the field', async () => {
    await renderForm({ level: 'GOLD' }, { [UPDATE_ROUTE]: LEVEL_IN_USE });
    await pressControl('저장하기');
    expect(screen.getByText(/이미 다른 템플릿이 있어요/)).toBeOnTheScreen();
  });

  test('a refused restore names the level', async () => {
    await renderForm(
      { level: 'GOLD', archivedAt: '2027-01-01T00:00:00Z' },
      { 'POST /admin/coupon-templates/{template_id}/restore': LEVEL_IN_USE },
    );
    await pressControl('복원하기');
    expect(screen.getByText(/이미 다른 템플릿이 있어요/)).toBeOnTheScreen();
  });

  test('the stamp template cannot be archived', async () => {
    await renderForm({ isStampTemplate: true, kind: 'free_drink' });
    expect(screen.getByText(/보관할 수 없어요/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '보관하기' })).toBeNull();
  });
});

describe('notices', () => {
  const NOTICE = buildNotice({ title: '설 연휴 안내', publishedAt: '2099-01-01T00:00:00Z' });

  function renderList() {
    return renderEditor([{ name: 'AdminNoticeList' }], {
      'GET /admin/notices': buildPage([NOTICE]),
      'GET /admin/notices/{notice_id}': NOTICE,
      'POST /admin/notices': NOTICE,
      'DELETE /admin/notices/{notice_id}': () => undefined,
    });
  }

  async function writeNotice() {
    await pressControl('공지 쓰기');
    for (const label of ['제목', '본문', '영문 제목', '영문 본문']) await enterText(label, '안내');
  }

  test('the list marks a scheduled notice', async () => {
    await renderList();
    expect(await screen.findByText('2099년 1월 1일 09:00 게시 예정')).toBeOnTheScreen();
  });

  test('a notice is scheduled in Seoul time', async () => {
    const { api } = await renderList();
    await writeNotice();
    await pressControl(/게시 시각 지정/, 'switch');
    await enterText('날짜', '20990301');
    await enterText('시각(한국 시간)', '930');
    await pressControl('저장하기');
    expect(api.getRequests('POST /admin/notices')[0]?.body.publishedAt).toBe(
      '2099-03-01T09:30:00+09:00',
    );
  });

  test('a link must use https', async () => {
    await renderList();
    await writeNotice();
    await enterText('링크', 'http://example.com');
    await pressControl('저장하기');
    expect(screen.getByText('https://로 시작하는 주소를 입력해 주세요.')).toBeOnTheScreen();
  });

  test('deleting an edited notice leaves the form without a second question', async () => {
    const { api } = await renderList();
    await pressControl(/설 연휴 안내/);
    await enterText('본문', '수정');
    await pressControl('삭제하기');
    await pressControl('삭제하기');
    expect(api.getRequests('DELETE /admin/notices/{notice_id}')).toHaveLength(1);
    expect(screen.queryByText('공지 수정')).toBeNull();
  });
});

describe('level benefits', () => {
  const BENEFITS = [
    buildLevelBenefit(),
    buildLevelBenefit({
      id: 'benefit-2',
      level: 'VIP',
      text: '신메뉴 미리 맛보기',
      textEn: 'Early tasting',
    }),
  ];

  function renderList() {
    return renderEditor([{ name: 'AdminLevelBenefits' }], {
      'GET /level-benefits': buildPage(BENEFITS),
      'PUT /admin/level-benefits/{benefit_id}': buildLevelBenefit(),
    });
  }

  test('the search matches a level', async () => {
    await renderList();
    await enterText('혜택 내용, 등급', 'vip');
    expect(await screen.findByText('신메뉴 미리 맛보기')).toBeOnTheScreen();
    expect(screen.queryByText('승급 축하 음료')).toBeNull();
  });

  test('a benefit moves to another level', async () => {
    const { api } = await renderList();
    await pressControl(/승급 축하 음료/);
    await pressControl('VIP', 'radio');
    await pressControl('저장하기');
    expect(api.getRequests('PUT /admin/level-benefits/{benefit_id}')[0]?.body.level).toBe('VIP');
  });
});
