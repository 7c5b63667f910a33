import type { Schemas } from '../../api';
import type { StackRoute } from '../../navigation/routes';
import type { Notification } from './types';

/**
 * Returns the screen that shows a notification's subject, or its list if it has no id.
 * `currentCards` are those that the Card tab lists.
 */
export function getSubjectRoute(
  { subjectType, subjectId }: Notification,
  currentCards: readonly Schemas['Card'][]
): StackRoute {
  switch (subjectType) {
    case 'transaction':
      return subjectId
        ? { name: 'TransactionDetail', params: { transactionId: subjectId } }
        : { name: 'Transactions' };
    case 'split':
      return subjectId
        ? { name: 'SplitDetail', params: { splitId: subjectId } }
        : { name: 'Splits' };
    case 'group':
    case 'group_invitation':
      return subjectId
        ? { name: 'Group', params: { groupId: subjectId } }
        : { name: 'Splits' };
    case 'expense':
      return subjectId
        ? { name: 'ExpenseDetail', params: { expenseId: subjectId } }
        : { name: 'Splits' };
    case 'payment_approval':
      return subjectId
        ? { name: 'PaymentApproval', params: { approvalId: subjectId } }
        : { name: 'Inbox' };
    case 'support_case':
      return subjectId
        ? { name: 'SupportCase', params: { caseId: subjectId } }
        : { name: 'SupportCases' };
    case 'card':
    case 'cancelled_card': {
      const isCurrent =
        subjectType === 'card' &&
        currentCards.some(({ id }) => id === subjectId);
      if (subjectId && !isCurrent) {
        return { name: 'CardStatus', params: { cardId: subjectId } };
      }
      return {
        name: 'Tabs',
        params: { screen: 'Card', params: { cardId: subjectId ?? undefined } },
      };
    }
    case 'phone_wallets':
      return {
        name: 'PhoneWallets',
        params: subjectId ? { cardId: subjectId } : undefined,
      };
    case 'load':
      return subjectId
        ? { name: 'LoadStatus', params: { loadId: subjectId } }
        : { name: 'Load' };
    case 'low_balance_rule':
      return { name: 'AutoTopUp' };
    case 'cashback':
      return { name: 'Cashback' };
    case 'student_id':
      return { name: 'StudentId' };
    case 'card_program':
      return { name: 'CardProgram' };
    case 'rate_target':
      return { name: 'RateTargets' };
    case 'account':
      return { name: 'Tabs', params: { screen: 'Home' } };
    case 'personal_details':
      return { name: 'PersonalDetails' };
    case 'security':
      return { name: 'Security' };
    default:
      // A newer server can send a type that this version of the app lacks.
      return { name: 'Inbox' };
  }
}
