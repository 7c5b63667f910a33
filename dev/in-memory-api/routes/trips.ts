import { buildPage } from '../buildPage';
import { defineRoute } from '../defineRoute';

export const tripRoutes = [
  defineRoute('get', '/trips', () => buildPage()),
  defineRoute('get', '/trips/current', () => ({ trip: null })),
  defineRoute('get', '/trips/{id}/bookings', () => []),
  defineRoute('get', '/trips/{id}/costs', () => buildPage()),
  defineRoute('get', '/costs/{id}/trip', () => ({
    trip: null,
    isAssignable: true,
  })),
  defineRoute('get', '/trips/{id}/groups', () => []),
  defineRoute('get', '/transactions/{id}/trip', () => ({
    trip: null,
    isAssignable: true,
  })),
];
