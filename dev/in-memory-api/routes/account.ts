import { HttpError, defineRoute } from '../defineRoute';
import { getCurrentTokens } from '../state';

export const accountRoutes = [
  defineRoute('post', '/error-reports', () => {}),
  defineRoute('get', '/me', ({ state }) => state.user),
  defineRoute('get', '/support', () => ({
    email: 'help@curlew.example',
    phone: '+61255501234',
  })),
  defineRoute('post', '/auth/refresh', ({ state }) => getCurrentTokens(state)),
  defineRoute('post', '/auth/signout', () => {}),
  defineRoute('post', '/step-up-challenges', () => ({
    id: 'challenge-1',
    payload: 'payload',
  })),
  defineRoute(
    'get',
    '/idempotency-keys/{key}',
    ({ pathParameter: key, state }) => {
      if (!state.responsesByIdempotencyKey.has(key)) {
        throw new HttpError(404, 'not_found', "We couldn't find that.");
      }
      return {
        key,
        statusCode: 201,
        body: state.responsesByIdempotencyKey.get(key),
      };
    }
  ),
];
