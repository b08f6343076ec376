import { captureError, captureOffline } from '../support/captures';
import { captureScreens } from '../support/screenshots';

captureScreens('load-failures', [
  captureError('home', 'member', { name: 'MemberTabs' }),
  captureError('cards', 'member', { name: 'MemberTabs', params: { screen: 'Cards' } }),
  captureError('stores', 'member', { name: 'Stores' }),
  captureError('order-history', 'member', { name: 'OrderHistory' }),
  captureError('order-board', 'staff', { name: 'StaffTabs' }),
  captureError('admin', 'operator', { name: 'StaffTabs', params: { screen: 'Admin' } }),
  captureOffline('coupons', { name: 'Coupons' }),
  captureOffline('gifts', { name: 'GiftList' }),
]);
