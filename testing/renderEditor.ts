import type { FakeResponses } from './fakeApi';
import { buildOperatorUser } from './fixtures/users';
import { renderApp, type RenderAppOptions } from './renderApp';
import type { StackRoute } from './routes';

/** Renders the app for an operator, on the last of `routes`. */
export function renderEditor(
  routes: StackRoute[],
  responses: FakeResponses = {},
  options: RenderAppOptions = {},
) {
  return renderApp({ user: buildOperatorUser(), routes, responses, ...options });
}
