import { HttpError, defineRoute } from '../defineRoute';
import { getCurrentTokens } from '../state';

export const KEY_CANCELLED_ERROR = new HttpError(
  422,
  'idempotency_key_cancelled',
  'This request was cancelled, so no money has moved.'
);

export const accountRoutes = [
  defineRoute('post', '/error-reports', () => {}),
  defineRoute('get', '/me', ({ state }) => state.user),
  defineRoute('post', '/auth/refresh', ({ state }) => getCurrentTokens(state)),
  defineRoute('post', '/auth/signout', () => {}),
  defineRoute('post', '/step-up-challenges', () => ({
    id: 'challenge-1',
    payload: 'payload',
  })),
  defineRoute(
    'post',
    '/idempotency-keys/{key}/cancel',
    ({ pathParameter: key, state }) => {
      if (state.responsesByIdempotencyKey.has(key)) {
        const body = state.responsesByIdempotencyKey.get(key);
        return { key, statusCode: 201, body };
      }
      state.cancelledIdempotencyKeys.add(key);
      const { status, code, message } = KEY_CANCELLED_ERROR;
      return { key, statusCode: status, body: { code, message } };
    }
  ),
];
