import type { Schemas } from '../../api';

export type Destination = Schemas['Destination'];

export type Trip = Schemas['Trip'];

export type TripDetail = Schemas['TripDetail'];

export type TripFormOptions = Schemas['TripOptions'];

export type Cost = Schemas['Cost'];

export type CashBalance = Schemas['CashBalance'];
