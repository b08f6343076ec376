import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  listStoreNames,
  LOCATION_DENIED,
  NO_PREFERENCES,
  renderCatalog,
  STORES,
} from '@/testing/catalog';
import { type FakeResponses, rejectWith } from '@/testing/fakeApi';
import { FAKE_POSITION } from '@/testing/fakeDevice';
import { buildStoreState } from '@/testing/fixtures/catalog';
import { pressControl } from '@/testing/interactions';
import { advanceTime } from '@/testing/renderApp';

const HOME = { id: 'address-1', address: '서울 성동구 성수이로 88', ...FAKE_POSITION };
const MOUNTAIN = { id: 'address-2', address: '강원 인제군 백담로 746', lat: 38.165, lng: 128.374 };
const SAVE_ADDRESS: FakeResponses = {
  'POST /saved-addresses': ({ body }) => ({ id: 'address-3', ...body }),
};

async function renderMode(label: string, options: Parameters<typeof renderCatalog>[0] = {}) {
  const app = await renderCatalog(options);
  const modePicker = within(screen.getByLabelText('어떻게 받을까요?'));
  fireEvent.press(modePicker.getByRole('radio', { name: label }));
  await advanceTime(100);
  return app;
}

const withAddresses = (...addresses: (typeof HOME)[]): FakeResponses => ({
  'GET /order-preferences': { ...NO_PREFERENCES, addresses },
});

describe('pickup', () => {
  it('preselects the nearest store', async () => {
    await renderCatalog();

    expect(screen.getByRole('radio', { name: /성수 DT점/ })).toBeChecked();
  });

  it('does not offer a card-excluded store', async () => {
    await renderCatalog();

    expect(listStoreNames()).not.toContain('건대역사점');
  });

  it('says until when the store is paused', async () => {
    const state = buildStoreState({
      isTakingOrders: false,
      pausedUntil: '2027-01-09T14:20:00+09:00',
    });
    await renderCatalog({ responses: { 'GET /stores/{store_id}': state } });

    expect(await screen.findByText('이 매장은 14:20까지 주문을 잠시 쉬어요.')).toBeOnTheScreen();
  });

  it('requires a connection', async () => {
    await renderCatalog({ isOffline: true });

    expect(screen.getByText('인터넷 연결이 필요해요')).toBeOnTheScreen();
  });
});

describe('drive-through', () => {
  it('offers only stores that have one', async () => {
    await renderMode('드라이브스루');

    expect(listStoreNames()).toEqual(['성수 DT점', '해운대점']);
  });

  it('starts with the latest saved plate', async () => {
    const plates = [{ id: 'plate-1', plate: '152가 3018' }];
    await renderMode('드라이브스루', {
      responses: { 'GET /order-preferences': { ...NO_PREFERENCES, plates } },
    });

    expect(screen.getByLabelText('차량 번호')).toHaveDisplayValue('152가 3018');
  });

  it('shows the refusal of a plate under the field', async () => {
    await renderMode('드라이브스루', {
      responses: { 'POST /saved-plates': rejectWith(422, 'INVALID_INPUT') },
    });

    await pressControl('성수 DT점에서 주문하기');

    expect(screen.getByText('차량 번호를 152가 3018처럼 입력해 주세요.')).toBeOnTheScreen();
  });

  it('opens the menu with a valid plate', async () => {
    await renderMode('드라이브스루', {
      responses: { 'POST /saved-plates': { id: 'plate-1', plate: '152가 3018' } },
    });

    fireEvent.changeText(screen.getByLabelText('차량 번호'), '152가3018');
    await pressControl('성수 DT점에서 주문하기');

    expect(
      await screen.findByRole('button', { name: '성수 DT점, 드라이브스루, 매장 변경' }),
    ).toBeOnTheScreen();
  });
});

describe('delivery', () => {
  it('offers the stores whose radius covers the address', async () => {
    await renderMode('배달', { responses: withAddresses(HOME) });

    expect(listStoreNames()).toEqual(['성수 DT점', '건대역사점']);
  });

  it('says so when no store delivers to the chosen address', async () => {
    await renderMode('배달', { responses: withAddresses(HOME, MOUNTAIN) });

    await pressControl(/배달 주소 변경/);
    await pressControl(MOUNTAIN.address, 'radio');

    expect(screen.getByText('배달 가능한 매장이 없어요')).toBeOnTheScreen();
  });

  it('deletes a saved address', async () => {
    const { api } = await renderMode('배달', { responses: withAddresses(HOME, MOUNTAIN) });
    api.setResponses({
      ...withAddresses(HOME),
      'DELETE /saved-addresses/{address_id}': () => undefined,
    });

    await pressControl(/배달 주소 변경/);
    await pressControl(`${MOUNTAIN.address} 삭제`);

    expect(screen.queryByText(MOUNTAIN.address)).toBeNull();
  });

  it('saves a typed address at the current location', async () => {
    const { api } = await renderMode('배달', { responses: SAVE_ADDRESS });

    await pressControl('배달 주소 입력');
    fireEvent.changeText(screen.getByLabelText('주소'), HOME.address);
    await pressControl('이 주소로 받기');

    expect(api.getRequests('POST /saved-addresses')[0]?.body).toEqual({
      address: HOME.address,
      ...FAKE_POSITION,
    });
  });

  it('asks for a pin without a location', async () => {
    await renderCatalog({ routes: [{ name: 'DeliveryAddress' }], services: LOCATION_DENIED });

    fireEvent.changeText(screen.getByLabelText('주소'), HOME.address);
    await pressControl('이 주소로 받기');

    expect(screen.getByText('지도를 눌러 받을 곳을 표시해 주세요.')).toBeOnTheScreen();
  });

  it('moves the map to the chosen region', async () => {
    await renderCatalog({ routes: [{ name: 'DeliveryAddress' }], services: LOCATION_DENIED });

    await pressControl('지역 선택');
    await pressControl('부산', 'radio');

    expect(screen.getByTestId('map').props.viewport.center).toMatchObject({
      lat: STORES.busan.lat,
    });
  });

  it('offers the stores around a pin that was placed on the map', async () => {
    await renderMode('배달', { services: LOCATION_DENIED, responses: SAVE_ADDRESS });

    await pressControl('배달 주소 입력');
    fireEvent.changeText(screen.getByLabelText('주소'), '부산 해운대구 우동');
    fireEvent(screen.getByTestId('map'), 'mapPress', { lat: 35.161, lng: 129.16 });
    await pressControl('이 주소로 받기');

    expect(listStoreNames()).toEqual(['해운대점']);
  });
});
