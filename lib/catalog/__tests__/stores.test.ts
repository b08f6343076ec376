import { buildStore, buildWeeklyHours } from '@/testing/fixtures/catalog';

import { calculateDistanceM } from '../distance';
import { getOpeningStatus } from '../hours';
import { createTextMatcher } from '../search';
import {
  findRegionCenter,
  isOfferedForMode,
  listOrderModes,
  locateStore,
  locateStores,
} from '../storeLists';
import { suggestStores } from '../storeSuggestions';

const parseSeoulTime = (text: string) => Date.parse(`${text}+09:00`);
const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';

describe('getOpeningStatus', () => {
  const store = buildStore({
    hours: { ...buildWeeklyHours('07:00', '02:00'), sat: null, sun: null },
  });

  it('is open at 01:30 on a closed Saturday when Friday runs until 02:00', () => {
    expect(getOpeningStatus(store, parseSeoulTime(`${SATURDAY}T01:30`))).toEqual({
      kind: 'open',
      closesAt: '02:00',
    });
  });

  it('is closed from 02:00, until the next day that has hours', () => {
    expect(getOpeningStatus(store, parseSeoulTime(`${SATURDAY}T02:00`))).toEqual({
      kind: 'closed',
      opensAt: '07:00',
      weekday: 'mon',
      dayOffset: 2,
    });
  });

  it('opens later on the same day', () => {
    expect(getOpeningStatus(store, parseSeoulTime(`${FRIDAY}T06:59`))).toMatchObject({
      dayOffset: 0,
    });
  });

  it.each([`${FRIDAY}T23:59:30`, `${SATURDAY}T00:00:00`])(
    'keeps a 24-hour store open at %s',
    (time) => {
      expect(getOpeningStatus(buildStore(), parseSeoulTime(time))).toEqual({ kind: 'allDay' });
    },
  );

  it('ignores the hours of a store that is not open', () => {
    expect(getOpeningStatus(buildStore({ open: false }), Date.now())).toEqual({
      kind: 'suspended',
    });
  });
});

describe('createTextMatcher', () => {
  it.each([
    '성수',
    '성수연무장',
    ' 연무장  성수 ',
    'ㅅㅅ',
    '성ㅅ',
    '연무자',
    '성수'.normalize('NFD'),
  ])('finds 성수 연무장점 by "%s"', (query) => {
    expect(createTextMatcher(query)('성수 연무장점')).toBe(true);
  });

  it('finds a name that is stored in decomposed Hangul', () => {
    expect(createTextMatcher('성수')('성수점'.normalize('NFD'))).toBe(true);
  });

  it('ignores the case and accents of Latin letters', () => {
    expect(createTextMatcher('CAFFE')('Caffè latte')).toBe(true);
  });

  it.each(['ㅂㅅ', '성수 부산', '.*', '(', '서수'])(
    'does not find 성수 연무장점 by "%s"',
    (query) => {
      expect(createTextMatcher(query)('성수 연무장점')).toBe(false);
    },
  );
});

describe('store lists', () => {
  it('measures the same distance as the server', () => {
    expect(calculateDistanceM({ lat: 37.5, lng: 127 }, { lat: 37.51, lng: 127 })).toBe(1112);
  });

  it('puts the region with the most stores first without a position', () => {
    const stores = ['부산', '서울', '서울'].map((region) => buildStore({ region }));

    expect(locateStores(stores, null).map(({ region }) => region)).toEqual([
      '서울',
      '서울',
      '부산',
    ]);
  });

  it('offers a card-excluded store for delivery only', () => {
    expect(listOrderModes(buildStore({ cardExcluded: true }))).toEqual(['delivery']);
  });

  it.each([
    [1112, true],
    [1111, false],
  ])(
    'with a radius of %i m, delivery to an address 1,112 m away is %s',
    (deliveryRadiusM, expected) => {
      const store = locateStore(buildStore({ lat: 37.5, lng: 127, deliveryRadiusM }), {
        lat: 37.51,
        lng: 127,
      });

      expect(isOfferedForMode(store, 'delivery')).toBe(expected);
    },
  );

  it('centres a region on its most central store', () => {
    const stores = [37.4, 37.5, 37.7].map((lat) => buildStore({ lat }));

    expect(findRegionCenter(stores, '서울')).toMatchObject({ lat: 37.5 });
  });
});

describe('suggestStores', () => {
  const stores = ['a', 'b', 'c', 'd'].map((id, index) => ({
    ...buildStore({ id, open: id !== 'a' }),
    distanceM: index,
  }));
  const request = { stores, requiredStoreIds: [], recentStoreIds: [], count: 2, now: Date.now() };
  const listIds = (changes: Partial<Parameters<typeof suggestStores>[0]>) =>
    suggestStores({ ...request, ...changes }).map(({ id }) => id);

  it('prefers an open store to a nearer closed one', () => {
    expect(listIds({})).toEqual(['b', 'c']);
  });

  it('adds a required store that is not among the nearest', () => {
    expect(listIds({ requiredStoreIds: ['d', 'c'] })).toEqual(['d', 'b', 'c']);
  });

  it('suggests only recently used stores without a position', () => {
    const unlocatedStores = stores.map((store) => locateStore(store, null));

    expect(listIds({ stores: unlocatedStores, recentStoreIds: ['d'] })).toEqual(['d']);
  });
});
