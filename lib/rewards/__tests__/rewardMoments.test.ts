import { listRewardMoments } from '../rewardMoments';

const BEFORE = { tamTotal: 10, stampCount: 10, level: 'BASIC' } as const;

test('a stamp short of a coupon has the stamp moment', () => {
  expect(listRewardMoments(BEFORE, { ...BEFORE, tamTotal: 11, stampCount: 11 })).toEqual([
    { kind: 'stamp', earnedCount: 1 },
  ]);
});

test('15 stamps on top of 10 make two free drinks', () => {
  expect(listRewardMoments(BEFORE, { ...BEFORE, tamTotal: 25, stampCount: 1 })).toEqual([
    { kind: 'freeDrink', earnedCount: 15, freeDrinkCount: 2 },
  ]);
});

test('a new level follows the stamps that reached it', () => {
  const moments = listRewardMoments(
    { ...BEFORE, tamTotal: 39 },
    { tamTotal: 40, stampCount: 11, level: 'GOLD' },
  );
  expect(moments.map(({ kind }) => kind)).toEqual(['stamp', 'level']);
});

test('a refund that restores stamps has no moment', () => {
  expect(listRewardMoments({ ...BEFORE, tamTotal: 12, stampCount: 0 }, BEFORE)).toEqual([]);
});
