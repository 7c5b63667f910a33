import { defineRoute } from '../defineRoute';

const EMPTY_PAGE = { results: [], nextCursor: null };

export const splitRoutes = [
  defineRoute('get', '/splits', () => EMPTY_PAGE),
  defineRoute('get', '/split-shares', () => EMPTY_PAGE),
  defineRoute('get', '/splits/recent-participants', () => []),
  defineRoute('get', '/splits/summary', () => ({
    openRequestCount: 0,
    openRequests: [],
    owedByMe: [],
    owedToMe: [],
  })),
  defineRoute('get', '/splits/limits', () => ({
    minParticipantCount: 2,
    maxParticipantCount: 20,
    maxTitleLength: 80,
    maxNameLength: 60,
  })),
];
