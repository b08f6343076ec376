import { act, fireEvent, screen } from '@testing-library/react-native';

import { getLineId } from '@/lib/catalog/cartLines';
import { resolveOptions } from '@/lib/catalog/options';
import { LATTE, renderCatalog, respondWithStoreState, STORES } from '@/testing/catalog';
import { pressControl } from '@/testing/interactions';
import { advanceTime } from '@/testing/renderApp';

const DEFAULT_LATTE_ID = getLineId({
  menuItemId: LATTE.id,
  options: resolveOptions(LATTE).options,
});

async function renderMenu(options: Parameters<typeof renderCatalog>[0] = {}) {
  const app = await renderCatalog(options);
  await pressControl('성수 DT점에서 주문하기');
  return app;
}

async function renderMenuWithLatte(options: Parameters<typeof renderCatalog>[0] = {}) {
  const app = await renderMenu(options);
  await pressControl('카페 라떼 바로 추가');
  return app;
}

const findCartBar = (summary: string) =>
  screen.findByRole('button', { name: `장바구니 보기, ${summary}` });

describe('the menu', () => {
  it('shows only the items of the chosen category', async () => {
    await renderMenu();

    await pressControl('베이커리', 'radio');

    expect(screen.getByText('소금빵')).toBeOnTheScreen();
    expect(screen.queryByText('카페 라떼')).toBeNull();
  });

  it('searches all categories in either language', async () => {
    await renderMenu();

    await pressControl('메뉴 검색');
    fireEvent.changeText(screen.getByRole('searchbox'), 'salt');

    expect(await screen.findByText('소금빵')).toBeOnTheScreen();
  });

  it('closes the search, not the screen, on going back', async () => {
    await renderMenu();
    await pressControl('메뉴 검색');

    await pressControl('뒤로');

    expect(screen.getByRole('radio', { name: '베이커리' })).toBeOnTheScreen();
  });

  it('marks an item sold out on a live message', async () => {
    const { api, device } = await renderMenu();
    api.setResponses({
      'GET /stores/{store_id}': respondWithStoreState({ [STORES.nearest.id]: [LATTE.id] }),
    });

    await device.emitChange({ topic: 'menu', storeId: STORES.nearest.id });

    expect(
      await screen.findByRole('button', { name: '카페 라떼, 5,000원, 품절' }),
    ).toBeOnTheScreen();
  });

  it('does not refetch the menu when an item sells out', async () => {
    const { api, device } = await renderMenu();

    await device.emitChange({ topic: 'menu', storeId: STORES.nearest.id });
    await advanceTime(100);

    expect(api.getRequests('GET /menu')).toHaveLength(1);
  });

  it('requests nothing when an item sells out at another store', async () => {
    const { api, device } = await renderMenu();
    const requestCount = api.getRequests('GET /stores/{store_id}').length;

    await device.emitChange({ topic: 'menu', storeId: STORES.busan.id });
    await advanceTime(100);

    expect(api.getRequests('GET /stores/{store_id}')).toHaveLength(requestCount);
  });

  it('shows a new price on a live message', async () => {
    const { api, device } = await renderMenuWithLatte();
    api.setResponses({ 'GET /menu': { items: [{ ...LATTE, price: 5200 }] } });

    await device.emitChange({ topic: 'menu' });

    expect(await findCartBar('1개, 5,200원')).toBeOnTheScreen();
  });
});

describe('the cart', () => {
  it('survives a restart', async () => {
    const { restartApp } = await renderMenuWithLatte();

    await restartApp([{ name: 'MemberTabs' }, { name: 'Menu' }]);

    expect(await findCartBar('1개, 5,000원')).toBeOnTheScreen();
  });

  it('names the lines that a newly chosen store cannot make', async () => {
    const soldOutItemIds = { [STORES.pickupOnly.id]: [LATTE.id] };
    await renderMenuWithLatte({
      responses: { 'GET /stores/{store_id}': respondWithStoreState(soldOutItemIds) },
    });

    await pressControl(/매장 변경$/);
    await pressControl(/서울숲점/, 'radio');
    await pressControl('서울숲점에서 주문하기');

    expect(await screen.findByText('지금 주문할 수 없는 메뉴가 담겨 있어요')).toBeOnTheScreen();
  });

  it('removes unavailable lines on request', async () => {
    const { api, device } = await renderMenuWithLatte();
    api.setResponses({ 'GET /menu': { items: [] } });
    await device.emitChange({ topic: 'menu' });

    await pressControl('빼기');

    expect(screen.queryByRole('button', { name: /^장바구니 보기/ })).toBeNull();
  });
});

describe('item options', () => {
  it('adds the item at the price of its options and quantity', async () => {
    await renderMenu();

    await pressControl(/^카페 라떼, /);
    await pressControl(/라지/, 'radio');
    await pressControl('샷 추가 늘리기');
    await pressControl('수량 늘리기');
    await pressControl('12,000원 담기');

    expect(await findCartBar('2개, 12,000원')).toBeOnTheScreen();
  });

  it('adds once on a double tap', async () => {
    await renderMenu();
    await pressControl(/^카페 라떼, /);
    const addButton = screen.getByRole('button', { name: '5,000원 담기' });

    act(() => {
      fireEvent.press(addButton);
      fireEvent.press(addButton);
    });

    expect(await findCartBar('1개, 5,000원')).toBeOnTheScreen();
  });

  it('offers the amount of ice only for an iced drink', async () => {
    await renderMenu();
    await pressControl(/^카페 라떼, /);
    expect(screen.queryByText('얼음 적게')).toBeNull();

    await pressControl('ICE', 'tab');

    expect(screen.getByText('얼음 적게')).toBeOnTheScreen();
  });

  it.each(['180 kcal', '150 mg', '우유'])('shows the fact "%s"', async (fact) => {
    await renderCatalog({ routes: [{ name: 'ItemOptions', params: { menuItemId: LATTE.id } }] });

    expect(screen.getByText(fact)).toBeOnTheScreen();
  });

  it('replaces the line that it edits', async () => {
    const { restartApp } = await renderMenuWithLatte();
    const params = { menuItemId: LATTE.id, lineId: DEFAULT_LATTE_ID };
    await restartApp([{ name: 'MemberTabs' }, { name: 'Menu' }, { name: 'ItemOptions', params }]);

    await pressControl(/라지/, 'radio');
    await pressControl('5,500원으로 변경');

    expect(await findCartBar('1개, 5,500원')).toBeOnTheScreen();
  });

  it('cannot add a sold-out item', async () => {
    await renderMenu({
      responses: {
        'GET /stores/{store_id}': respondWithStoreState({ [STORES.nearest.id]: [LATTE.id] }),
      },
    });

    await pressControl(/^카페 라떼, /);

    expect(screen.getByRole('button', { name: '이 매장에서는 품절이에요' })).toBeDisabled();
  });

  it('asks for a store after adding a recommendation without one', async () => {
    await renderCatalog({ routes: [{ name: 'ItemOptions', params: { menuItemId: LATTE.id } }] });

    await pressControl('5,000원 담기');
    await pressControl('성수 DT점에서 주문하기');

    expect(await findCartBar('1개, 5,000원')).toBeOnTheScreen();
  });

  it('says so when the item has left the menu', async () => {
    await renderCatalog({
      routes: [{ name: 'ItemOptions', params: { menuItemId: 'archived-item' } }],
    });

    expect(screen.getByText('지금은 판매하지 않는 메뉴예요')).toBeOnTheScreen();
  });
});
