import type { Schemas } from '../../api';
import type { operations } from '../../api/schema';

export type StatementRequest =
  operations['getStatementFile']['parameters']['query'];

export type ExpenseExportRequest =
  operations['getExpenseExportFile']['parameters']['query'];

export type ExpenseExportFile = Schemas['ExpenseExportFile'];

export type FileFormat = StatementRequest['format'];

/** The query parameters that name a file's period. */
export type PeriodQuery = Omit<StatementRequest, 'format'>;

export type PeriodKind = 'month' | 'tripId' | 'dates';
