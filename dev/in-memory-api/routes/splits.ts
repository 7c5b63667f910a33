import { buildPage } from '../buildPage';
import { buildSplit } from '../buildSplit';
import { defineRoute, throwNotFound } from '../defineRoute';
import { postPayment } from './sends';

export const splitRoutes = [
  defineRoute('get', '/splits', () => buildPage()),
  defineRoute('get', '/split-shares', () => buildPage()),
  defineRoute('get', '/splits/recent-participants', () => []),
  defineRoute('get', '/splits/summary', () => ({
    openRequestCount: 0,
    openRequests: [],
    owedByMe: [],
    owedToMe: [],
  })),
  defineRoute('post', '/splits', () => buildSplit()),
  defineRoute('post', '/splits/{id}/shares', () => buildSplit()),
  defineRoute('post', '/split-shares/{id}/replace', () => buildSplit()),
  defineRoute('post', '/split-shares/{id}/mark-paid', () => buildSplit()),
  defineRoute('post', '/split-shares/{id}/mark-repaid', () => buildSplit()),
  defineRoute('post', '/split-shares/{id}/repay', ({ body, state }) =>
    postPayment(state, {
      ...body,
      amount: body.expectedAmount!,
      currency: 'JPY',
    })
  ),
  defineRoute('get', '/splits/limits', () => ({
    minParticipantCount: 2,
    maxParticipantCount: 20,
    maxTitleLength: 80,
    maxNameLength: 60,
  })),
  defineRoute(
    'get',
    '/splits/{id}',
    ({ state }) => state.split ?? throwNotFound()
  ),
];
