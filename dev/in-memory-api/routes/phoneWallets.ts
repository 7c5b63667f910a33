import type { Schemas } from '../../../src/api';
import { defineRoute, throwNotFound } from '../defineRoute';
import type { RouteRequest } from '../defineRoute';
import {
  APPLE_PAYLOAD,
  GOOGLE_PAYLOAD,
  PROVISIONING_SESSION,
} from '../walletSamples';

function setTokenStatus(
  { pathParameter: tokenId, state }: RouteRequest,
  status: Schemas['CardToken']['status']
): Schemas['CardToken'] {
  const token = state.cardTokens.find(({ id }) => id === tokenId);
  return Object.assign(token ?? throwNotFound(), { status });
}

export const phoneWalletRoutes = [
  defineRoute('get', '/cards/{id}/tokens', ({ state }) =>
    state.cardTokens.filter(({ status }) => status !== 'deleted')
  ),
  defineRoute('post', '/card-tokens/{id}/suspend', (request) =>
    setTokenStatus(request, 'suspended')
  ),
  defineRoute('post', '/card-tokens/{id}/resume', (request) =>
    setTokenStatus(request, 'resuming')
  ),
  defineRoute('delete', '/card-tokens/{id}', (request) => {
    setTokenStatus(request, 'deleted');
  }),
  defineRoute(
    'post',
    '/cards/{id}/provisioning-sessions',
    () => PROVISIONING_SESSION
  ),
  defineRoute(
    'post',
    '/provisioning-sessions/{id}/apple-payload',
    () => APPLE_PAYLOAD
  ),
  defineRoute(
    'post',
    '/provisioning-sessions/{id}/google-payload',
    () => GOOGLE_PAYLOAD
  ),
];
