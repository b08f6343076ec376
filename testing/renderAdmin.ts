import type { FakeResponses } from './fakeApi';
import { buildPage } from './fixtures/account';
import { buildDashboard } from './fixtures/admin';
import { buildStore } from './fixtures/catalog';
import { buildOperatorUser } from './fixtures/users';
import { renderApp } from './renderApp';
import type { StackRoute } from './routes';

/** Renders the operator's Admin tab, with `route` on top of it. */
export function renderAdmin(route: StackRoute | null, responses: FakeResponses = {}) {
  return renderApp({
    user: buildOperatorUser(),
    routes: [{ name: 'StaffTabs', params: { screen: 'Admin' } }, ...(route ? [route] : [])],
    responses: {
      'GET /admin/dashboard': buildDashboard(),
      'GET /stores': buildPage([buildStore({ id: 'store-1', name: '왕십리점' })]),
      ...responses,
    },
  });
}
