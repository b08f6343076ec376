import { buildBoardOrder } from '@/testing/fixtures/board';

import { filterOrders, findBoardAlerts, listNextStatuses } from '../board';

test.each([
  ['pickup', 'ready', ['completed']],
  ['drive', 'accepted', ['ready']],
  ['delivery', 'accepted', ['ready', 'out_for_delivery']],
  ['delivery', 'out_for_delivery', ['delivered']],
  ['pickup', 'cancelled', []],
] as const)('a %s order that is %s can become %j', (mode, status, expected) => {
  expect(listNextStatuses(buildBoardOrder(1, { mode, status }))).toEqual(expected);
});

test('the ready filter includes orders that are out for delivery', () => {
  const dispatchedOrder = buildBoardOrder(2, { mode: 'delivery', status: 'out_for_delivery' });
  expect(filterOrders([buildBoardOrder(1), dispatchedOrder], 'ready')).toEqual([dispatchedOrder]);
});

test('an order that a colleague has already accepted raises no alert', () => {
  expect(findBoardAlerts([], [buildBoardOrder(1, { status: 'accepted' })]).newOrders).toEqual([]);
});

test('an arrival alerts only in the load that first has it', () => {
  const arrivedOrder = buildBoardOrder(1, { arrivedAt: '2027-01-10T09:00:00+09:00' });
  expect(findBoardAlerts([buildBoardOrder(1)], [arrivedOrder]).arrivals).toEqual([arrivedOrder]);
  expect(findBoardAlerts([arrivedOrder], [arrivedOrder]).arrivals).toEqual([]);
});
