import type { Schemas } from '../../api';
import type { operations } from '../../api/schema';

export type Destination = Schemas['Destination'];

export type Trip = Schemas['Trip'];

export type TripDetail = Schemas['TripDetail'];

export type TripFormOptions = Schemas['TripOptions'];

export type StatementRequest =
  operations['getStatementFile']['parameters']['query'];

export type StatementFormat = StatementRequest['format'];

/** The query parameter that names the statement's period. */
export type PeriodKind = 'month' | 'tripId';

export type Cost = Schemas['Cost'];

export type CashBalance = Schemas['CashBalance'];
