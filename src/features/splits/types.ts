import type { Schemas } from '../../api';

export type Split = Schemas['Split'];

export type Share = Schemas['SplitShare'];

export type DebtDirection = 'owedByMe' | 'owedToMe';
