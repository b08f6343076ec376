import { screen } from '@testing-library/react-native';

import type { AdminMenuItem } from '@/lib/api/editors';
import type { PickedFile } from '@/lib/device/types';
import { dropConnection, type FakeResponses } from '@/testing/fakeApi';
import { buildPage } from '@/testing/fixtures/account';
import { buildMenuItem, DRINK_OPTIONS } from '@/testing/fixtures/catalog';
import { buildAdminMenuItem } from '@/testing/fixtures/editors';
import { enterText, pressControl } from '@/testing/interactions';
import { renderEditor } from '@/testing/renderEditor';

const UPDATE_ROUTE = 'PUT /admin/menu-items/{menu_item_id}';
const PHOTO: PickedFile = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  formPart: { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' },
};
const IMAGE = {
  imageName: 'a.webp',
  imageUrl: '/media/a.webp',
  thumbnailUrl: '/media/small-a.webp',
};

async function renderForm(overrides: Partial<AdminMenuItem> = {}, responses: FakeResponses = {}) {
  const item = buildAdminMenuItem(overrides);
  const app = await renderEditor(
    [{ name: 'AdminMenuItemList' }],
    {
      'GET /admin/menu-items': buildPage([item]),
      'GET /admin/menu-items/{menu_item_id}': item,
      'GET /menu': {
        items: [
          buildMenuItem({
            name: '유자차',
            category: '티',
            categoryEn: 'Tea',
            options: DRINK_OPTIONS,
          }),
        ],
      },
      [UPDATE_ROUTE]: item,
      ...responses,
    },
    { services: { photos: { pickPhoto: async () => ({ status: 'granted', value: PHOTO }) } } },
  );
  await pressControl(/카페 라떼/);

  async function saveItem() {
    await pressControl('저장하기');
    return app.api.getRequests(UPDATE_ROUTE).at(-1)?.body;
  }

  return { ...app, saveItem };
}

async function enterChoice(number: number, name: string, nameEn: string) {
  await enterText(`선택지 ${number} 이름`, name);
  await enterText(`선택지 ${number} 영문 이름`, nameEn);
}

async function startMilkGroup() {
  await pressControl('옵션 추가');
  await enterText('옵션 이름', '우유');
  await enterText('옵션 영문 이름', 'Milk');
  await enterChoice(1, '일반 우유', 'Whole milk');
  await enterChoice(2, '오트 우유', 'Oat milk');
}

describe('the item form', () => {
  test('creates the first item of an empty menu', async () => {
    const { api } = await renderEditor([{ name: 'AdminMenuItemList' }], {
      'GET /admin/menu-items': buildPage([]),
      'GET /menu': { items: [] },
      'POST /admin/menu-items': buildAdminMenuItem(),
    });
    await pressControl('메뉴 추가');
    await enterText('이름', '유자차');
    await enterText('영문 이름', 'Yuja tea');
    await enterText('가격', '5,500');
    await enterText('분류', '티');
    await enterText('영문 분류', 'Tea');
    await pressControl('저장하기');
    expect(api.getRequests('POST /admin/menu-items')[0]?.body).toMatchObject({
      name: '유자차',
      price: 5500,
      categoryEn: 'Tea',
      badge: null,
      options: [],
    });
  });

  test('fills both names of an existing category', async () => {
    const { saveItem } = await renderForm();
    await pressControl('티', 'radio');
    expect(await saveItem()).toMatchObject({ category: '티', categoryEn: 'Tea' });
  });

  test('switches rewards off for merchandise', async () => {
    const { saveItem } = await renderForm();
    await pressControl('종류, 음료');
    await pressControl('상품', 'radio');
    expect(await saveItem()).toMatchObject({ kind: 'merchandise', earnsReward: false });
  });

  test('toggles allergens', async () => {
    const { saveItem } = await renderForm({ allergens: ['milk'] });
    await pressControl('우유', 'checkbox');
    await pressControl('대두', 'checkbox');
    expect((await saveItem())?.allergens).toEqual(['soybean']);
  });

  test('saves the photo of an upload that was retried', async () => {
    const { api, saveItem } = await renderForm({}, { 'POST /admin/menu-images': dropConnection });
    await pressControl('메뉴 사진');
    await pressControl('앨범에서 고르기');
    api.setResponses({ 'POST /admin/menu-images': IMAGE });
    await pressControl('다시 시도');
    expect((await saveItem())?.imageName).toBe('a.webp');
  });
});

describe('the option editor', () => {
  test('adds a group with a surcharge', async () => {
    const { saveItem } = await renderForm();
    await startMilkGroup();
    await enterText('선택지 2 추가 금액', '600');
    await pressControl('적용하기');
    expect((await saveItem())?.options).toMatchObject([
      {
        name: '우유',
        choices: [
          { name: '일반 우유', price: 0 },
          { name: '오트 우유', price: 600 },
        ],
      },
    ]);
  });

  test('keeps the unsaved fields of the item', async () => {
    const { saveItem } = await renderForm();
    await enterText('가격', '5200');
    await startMilkGroup();
    await pressControl('적용하기');
    expect((await saveItem())?.price).toBe(5200);
  });

  test('refuses a choice without names', async () => {
    await renderForm();
    await startMilkGroup();
    await pressControl('선택지 추가');
    await pressControl('적용하기');
    expect(screen.getAllByText('내용을 입력해 주세요.')).toHaveLength(2);
  });

  test('accepts the group once its invalid choice is removed', async () => {
    const { saveItem } = await renderForm();
    await startMilkGroup();
    await pressControl('선택지 추가');
    await pressControl('적용하기');
    await pressControl('선택지 3 빼기');
    await pressControl('적용하기');
    expect((await saveItem())?.options?.[0]?.choices).toHaveLength(2);
  });

  test('makes the next choice the default when the default is removed', async () => {
    const { saveItem } = await renderForm();
    await startMilkGroup();
    await pressControl('선택지 추가');
    await enterChoice(3, '두유', 'Soy milk');
    await pressControl('선택지 1 빼기');
    await pressControl('적용하기');
    const group = (await saveItem())?.options?.[0];
    expect(group?.choices.find(({ id }) => id === group.defaultChoiceId)?.name).toBe('오트 우유');
  });

  test('makes a group depend on an earlier choice', async () => {
    const { saveItem } = await renderForm({ options: DRINK_OPTIONS });
    await pressControl('샷 추가');
    await pressControl('표시 조건, 항상 표시');
    await pressControl(/라지일 때만/, 'radio');
    await pressControl('적용하기');
    expect((await saveItem())?.options?.[3]?.condition).toEqual({
      groupId: 'size',
      choiceId: 'large',
    });
  });

  test('reorders groups', async () => {
    const { saveItem } = await renderForm({ options: DRINK_OPTIONS });
    await pressControl('사이즈 위로 옮기기');
    expect((await saveItem())?.options?.map(({ id }) => id)).toEqual([
      'size',
      'temperature',
      'ice',
      'shot',
    ]);
  });

  test('refuses to save a group whose condition was deleted', async () => {
    const { saveItem } = await renderForm({ options: DRINK_OPTIONS });
    await pressControl('온도');
    await pressControl('삭제하기');
    await pressControl('삭제하기');
    expect(await saveItem()).toBeUndefined();
    expect(screen.getByText(/‘얼음’의 조건이 되는 선택지가 앞에 없어요/)).toBeOnTheScreen();
  });

  test('copies the options of another item without its photos', async () => {
    const { saveItem } = await renderForm();
    await pressControl('다른 메뉴에서 가져오기');
    await pressControl(/유자차/);
    expect((await saveItem())?.options?.[0]?.choices[1]).toEqual({
      id: 'iced',
      name: 'ICE',
      nameEn: 'Iced',
      price: 0,
      imageName: null,
    });
  });

  test('asks before applied options are discarded', async () => {
    await renderForm();
    await startMilkGroup();
    await pressControl('적용하기');
    await pressControl('뒤로');
    expect(await screen.findByText('저장하지 않고 나갈까요?')).toBeOnTheScreen();
  });
});
