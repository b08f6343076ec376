import type { OrderDetail } from '@/lib/api/orders';
import { isStoreConfirmationNeeded } from '@/lib/orders/checkout';
import { listProgressSteps } from '@/lib/orders/progress';
import { buildOrderDetail } from '@/testing/fixtures/orders';

const TIME = '2027-01-08T09:40:00+09:00';

function describeSteps(overrides: Partial<OrderDetail>): string[] {
  return listProgressSteps(buildOrderDetail(overrides)).map(
    ({ status, state }) => `${status} ${state}`,
  );
}

describe('listProgressSteps', () => {
  it('lists the remaining steps of an open order', () => {
    expect(describeSteps({ status: 'accepted', acceptedAt: TIME })).toEqual([
      'placed done',
      'accepted current',
      'ready pending',
      'completed pending',
    ]);
  });

  it('omits Ready from a delivery that skipped it', () => {
    expect(
      describeSteps({
        mode: 'delivery',
        status: 'out_for_delivery',
        acceptedAt: TIME,
        dispatchedAt: TIME,
      }),
    ).toEqual(['placed done', 'accepted done', 'out_for_delivery current', 'delivered pending']);
  });

  it('ends a rejected order at the rejection', () => {
    expect(describeSteps({ status: 'rejected', acceptedAt: TIME, closedAt: TIME })).toEqual([
      'placed done',
      'accepted done',
      'rejected failed',
    ]);
  });
});

describe('isStoreConfirmationNeeded', () => {
  it.each([
    { mode: 'pickup', distanceM: 2001, isNewStore: true, expected: true },
    { mode: 'pickup', distanceM: 2000, isNewStore: true, expected: false },
    { mode: 'pickup', distanceM: 2001, isNewStore: false, expected: false },
    { mode: 'pickup', distanceM: null, isNewStore: true, expected: false },
    { mode: 'drive', distanceM: 2001, isNewStore: true, expected: false },
  ] as const)('is $expected for $mode at $distanceM m, new: $isNewStore', (row) => {
    expect(isStoreConfirmationNeeded(row.mode, row.distanceM, row.isNewStore)).toBe(row.expected);
  });
});
