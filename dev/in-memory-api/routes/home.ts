import type { CursorPage, Schemas } from '../../../src/api';
import { defineRoute } from '../defineRoute';
import type { RouteRequest } from '../defineRoute';
import type { ApiState } from '../state';

type SectionName = Exclude<keyof Schemas['Home'], 'resourceVersions'>;
type RouteReader = RouteRequest['readRoute'];

/** Each section reads another route, so a test that replaces that route also changes Home. */
const SECTION_READERS: Record<
  SectionName,
  (read: RouteReader, state: ApiState) => unknown
> = {
  currentUser: (read) => read('/me'),
  wallets: (read) => read('/wallets'),
  totalBalance: (read) => read('/wallets/total'),
  holds: (read) => read('/holds'),
  recentTransactions(read) {
    const { results, nextCursor } = read(
      '/transactions'
    ) as CursorPage<unknown>;
    return { results, hasOlderRows: nextCursor !== null };
  },
  recentExpenses: (_, { expenses }) =>
    expenses.filter(
      ({ groupId, payerMemberId, paymentMethod, isDeleted }) =>
        (groupId === null || payerMemberId === 'mia') &&
        paymentMethod === 'cash' &&
        !isDeleted
    ),
  cashbackSummary: (read) => read('/cashback'),
  cards: (read) => read('/cards'),
  openPaymentApprovals: (read) => read('/payment-approvals'),
  challengedLoads: (_, { load }) => (load?.challenge ? [load] : []),
  splitSummary: (read) => read('/splits/summary'),
  currentTrip: (read) => read('/trips/current'),
  nextTrip(read) {
    const { results } = read('/trips') as Schemas['TripPage'];
    const trip = results.find(({ state }) => state === 'upcoming') ?? null;
    return { trip, hasTrips: results.length > 0 };
  },
  unreadCount: (read) => read('/notifications/unread-count'),
};

export const homeRoutes = [
  defineRoute('get', '/home', ({ query, readRoute, state }) => {
    const names = (
      query.has('sections')
        ? query.getAll('sections')
        : Object.keys(SECTION_READERS)
    ) as SectionName[];
    const sections = names.map((name) => [
      name,
      SECTION_READERS[name](readRoute, state),
    ]);
    return {
      resourceVersions: state.resourceVersions,
      ...Object.fromEntries(sections),
    };
  }),
];
