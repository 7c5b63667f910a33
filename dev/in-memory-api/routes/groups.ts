import Big from 'big.js';
import type { Schemas } from '../../../src/api';
import { buildExpense } from '../buildGroup';
import { buildPage } from '../buildPage';
import { HttpError, defineRoute, throwNotFound } from '../defineRoute';
import type { ApiState } from '../state';

function getGroup(state: ApiState, groupId: string): Schemas['Group'] {
  return state.groups.find(({ id }) => id === groupId) ?? throwNotFound();
}

function getExpense(state: ApiState, expenseId: string): Schemas['Expense'] {
  return state.expenses.find(({ id }) => id === expenseId) ?? throwNotFound();
}

function listExpenses(
  state: ApiState,
  groupId: string | null
): Schemas['ExpensePage'] {
  const results = state.expenses.filter(
    (expense) => expense.groupId === groupId && !expense.isDeleted
  );
  return { results, nextCursor: null, days: [] };
}

export const groupRoutes = [
  defineRoute('get', '/groups', ({ state }) => {
    const netAUD = state.groups.reduce(
      (sum, { myBalanceAUD }) => sum.plus(myBalanceAUD),
      Big(0)
    );
    return {
      netAUD: netAUD.toFixed(2),
      owedByMeAUD: netAUD.lt(0) ? netAUD.abs().toFixed(2) : '0.00',
      owedToMeAUD: netAUD.gt(0) ? netAUD.toFixed(2) : '0.00',
      groups: state.groups,
      invitations: state.groupInvitations,
    };
  }),

  defineRoute('get', '/groups/limits', () => ({
    minMemberCount: 2,
    maxMemberCount: 20,
    maxExpenseCount: 5000,
    maxExpenseAUD: '1000000.00',
    maxNameLength: 60,
    maxTitleLength: 80,
    maxWeight: 1000,
  })),

  defineRoute('get', '/groups/{id}', ({ pathParameter: groupId, state }) => ({
    ...getGroup(state, groupId),
    removedMembers: [],
    expenses: listExpenses(state, groupId),
    shareablePurchases: state.shareablePurchases,
    exportFileName: 'japan-crew.csv',
  })),

  defineRoute('get', '/groups/{id}/changes', () => buildPage()),
  defineRoute('get', '/groups/{id}/payments', () => buildPage()),
  defineRoute('get', '/groups/{id}/trip', () => ({ trip: null })),

  defineRoute('get', '/expenses', ({ query, state }) =>
    listExpenses(state, query.get('groupId'))
  ),

  defineRoute('post', '/expenses', ({ body, state }) => {
    const groupId = body.groupId ? getGroup(state, body.groupId).id : null;
    if (!state.expenses.some(({ id }) => id === body.id)) {
      state.expenses.unshift(buildExpense({ shares: [], ...body, groupId }));
    }
    return getExpense(state, body.id);
  }),

  defineRoute('get', '/expenses/{id}', ({ pathParameter, state }) =>
    getExpense(state, pathParameter)
  ),

  defineRoute('patch', '/expenses/{id}', ({ body, pathParameter, state }) => {
    const expense = getExpense(state, pathParameter);
    if (body.version !== expense.version) {
      throw new HttpError(409, 'expense_changed', 'This expense has changed.');
    }
    const { title, amount } = { ...expense, ...body };
    return Object.assign(expense, {
      title,
      amount,
      version: expense.version + 1,
    });
  }),

  defineRoute('delete', '/expenses/{id}', ({ pathParameter, state }) => {
    getExpense(state, pathParameter).isDeleted = true;
  }),
];
