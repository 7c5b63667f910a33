import type { operations } from '../../api/schema';

export type StatementRequest =
  operations['getStatementFile']['parameters']['query'];

export type StatementFormat = StatementRequest['format'];

/** The query parameter that names the statement's period. */
export type PeriodKind = 'month' | 'tripId';
