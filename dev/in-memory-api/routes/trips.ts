import { buildPage } from '../buildPage';
import { defineRoute } from '../defineRoute';

export const tripRoutes = [
  defineRoute('get', '/trips', () => buildPage()),
  defineRoute('get', '/trips/current', () => ({ trip: null })),
  defineRoute('get', '/trips/{id}/groups', () => []),
  defineRoute('get', '/transactions/{id}/trip', () => ({
    trip: null,
    isAssignable: true,
  })),
];
