import { screen } from '@testing-library/react-native';

import { dropConnection, rejectWith } from '@/testing/fakeApi';
import { buildPage } from '@/testing/fixtures/account';
import { buildAuditEntry, buildDashboard, buildNewChainDashboard } from '@/testing/fixtures/admin';
import { enterText, pressControl } from '@/testing/interactions';
import { renderAdmin } from '@/testing/renderAdmin';

const SETTLEMENT_ROUTE = 'GET /admin/reports/settlement';
const AUDIT_ROUTE = 'GET /admin/audit-log';

describe('Admin tab', () => {
  test("shows today's sales with their change", async () => {
    await renderAdmin(null);

    expect(await screen.findByText('8,426,500원')).toBeOnTheScreen();
    expect(screen.getByText('어제 이맘때 +12%')).toBeOnTheScreen();
  });

  test('shows no change when the period before had no sales', async () => {
    await renderAdmin(null, { 'GET /admin/dashboard': buildDashboard({ previousSalesAmount: 0 }) });

    await screen.findByText('오늘 매출');

    expect(screen.queryByText(/%/)).toBeNull();
  });

  test('the menu counts the waiting cash-outs', async () => {
    await renderAdmin(null);

    expect(await screen.findByText('2건 대기')).toBeOnTheScreen();
  });

  test('a new chain sees its setup progress', async () => {
    await renderAdmin(null, { 'GET /admin/dashboard': buildNewChainDashboard({ storeCount: 1 }) });

    expect(await screen.findByText('3단계 중 1단계 완료')).toBeOnTheScreen();
  });

  test('a chain that is set up sees no checklist', async () => {
    await renderAdmin(null);

    await screen.findByText('오늘 매출');

    expect(screen.queryByText('첫 주문을 받을 준비를 해요')).toBeNull();
  });

  test('choosing a period requests it', async () => {
    const { api } = await renderAdmin(null);

    await pressControl('오늘');
    await pressControl('최근 30일', 'radio');

    expect(api.getRequests('GET /admin/dashboard').at(-1)?.query).toEqual({ dayCount: 30 });
  });

  test('the menu works when the dashboard fails', async () => {
    await renderAdmin(null, {
      'GET /admin/dashboard': rejectWith(500, 'INTERNAL_ERROR'),
      [AUDIT_ROUTE]: buildPage([]),
    });

    await pressControl('작업 기록');

    expect(await screen.findByText('기록이 없어요')).toBeOnTheScreen();
  });
});

describe('sales report', () => {
  function renderReports() {
    const topStores = buildPage([
      { id: 'store-1', name: '왕십리점', salesAmount: 512_000, saleCount: 30 },
    ]);
    return renderAdmin({ name: 'AdminReports' }, { 'GET /admin/reports/top-stores': topStores });
  }

  test('shows the outstanding balance', async () => {
    await renderReports();

    expect(await screen.findByText('52,300,000원')).toBeOnTheScreen();
  });

  test("steps to an earlier day's top-ups", async () => {
    await renderReports();

    await pressControl('충전', 'tab');
    await pressControl('전날 보기');

    expect(screen.getByText('180,000원')).toBeOnTheScreen();
  });

  test("a top store opens that store's settlement", async () => {
    await renderReports();

    await pressControl(/왕십리점/);

    expect(await screen.findByText('일별 정산')).toBeOnTheScreen();
  });
});

describe('settlement', () => {
  async function exportPeriod(startDate: string, endDate: string) {
    await enterText('시작일', startDate);
    await enterText('종료일', endDate);
    await pressControl('엑셀 파일 받기');
  }

  test('shares the workbook of the chosen store and dates', async () => {
    const { api, services } = await renderAdmin(
      { name: 'AdminSettlement' },
      { [SETTLEMENT_ROUTE]: undefined },
    );
    await pressControl('전체 매장');
    await pressControl(/왕십리점/, 'radio');

    await exportPeriod('20270101', '20270109');

    expect(api.getRequests(SETTLEMENT_ROUTE)[0]?.query).toEqual({
      storeId: 'store-1',
      startDate: '2027-01-01',
      endDate: '2027-01-09',
    });
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'settlement-2027-01-01-2027-01-09-왕십리점.xlsx' }),
    );
  });

  test('a reversed period is refused before any request', async () => {
    const { api } = await renderAdmin({ name: 'AdminSettlement' });

    await exportPeriod('20270109', '20270101');

    expect(screen.getByText('종료일이 시작일보다 빨라요.')).toBeOnTheScreen();
    expect(api.getRequests(SETTLEMENT_ROUTE)).toHaveLength(0);
  });

  test('a failed download says why', async () => {
    await renderAdmin({ name: 'AdminSettlement' }, { [SETTLEMENT_ROUTE]: dropConnection });

    await pressControl('엑셀 파일 받기');

    expect(await screen.findByText(/인터넷 연결이 필요해요/)).toBeOnTheScreen();
  });
});

describe('audit log', () => {
  function renderAuditLog() {
    return renderAdmin(
      { name: 'AdminAuditLog' },
      { [AUDIT_ROUTE]: buildPage([buildAuditEntry()]) },
    );
  }

  test('an entry reads as a sentence with its values', async () => {
    await renderAuditLog();

    expect(await screen.findByText('카페 라떼 메뉴를 수정했어요')).toBeOnTheScreen();
    expect(screen.getByText(/가격: 4,500원 → 5,000원/)).toBeOnTheScreen();
  });

  test('filters by subject', async () => {
    const { api } = await renderAuditLog();

    await pressControl('매장 충전', 'radio');

    expect(api.getRequests(AUDIT_ROUTE).at(-1)?.query?.resource).toBe('store_topup');
  });

  test("filters by an entry's actor", async () => {
    const { api } = await renderAuditLog();

    await pressControl(/카페 라떼/);
    await pressControl('운영자 님의 작업만 보기');

    expect(api.getRequests(AUDIT_ROUTE).at(-1)?.query?.actorId).toBe('operator-1');
  });

  test('filters by typed dates', async () => {
    const { api } = await renderAuditLog();

    await pressControl('기간 선택');
    await enterText('시작일', '20270101');
    await enterText('종료일', '20270102');
    await pressControl('이 기간 보기');

    expect(api.getRequests(AUDIT_ROUTE).at(-1)?.query).toMatchObject({
      startDate: '2027-01-01',
      endDate: '2027-01-02',
    });
  });

  test('removing a filter shows all entries again', async () => {
    const route = {
      name: 'AdminAuditLog',
      params: { target: { id: 'user-1', name: '라떼러버' } },
    } as const;
    const { api } = await renderAdmin(route, { [AUDIT_ROUTE]: buildPage([]) });

    await pressControl('대상: 라떼러버 조건 지우기');

    expect(api.getRequests(AUDIT_ROUTE).map(({ query }) => query?.targetId)).toEqual([
      'user-1',
      undefined,
    ]);
  });
});
