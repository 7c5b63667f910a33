import type { Schemas } from '../../api';

export type Group = Schemas['Group'];
export type Member = Schemas['GroupMember'];
export type MemberReference = Schemas['MemberReference'];
export type Expense = Schemas['Expense'];
export type ExpenseRequest = Schemas['CreateExpenseRequest'];
export type ShareMode = Expense['mode'];
export type ShareablePurchase = Schemas['ShareablePurchase'];
export type SuggestedPayment = Schemas['SuggestedPayment'];

/** The part of a group that maps member ids to names. */
export interface MemberDirectory {
  myMemberId: string;
  members: MemberReference[];
  removedMembers?: MemberReference[];
}
