import type { StackRoute } from '../../navigation/routes';
import type { Notification } from './types';

/** Returns the screen that shows a notification's subject, or its list if it has no id. */
export function getSubjectRoute({
  subjectType,
  subjectId,
}: Notification): StackRoute {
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
      return subjectId
        ? { name: 'Group', params: { groupId: subjectId } }
        : { name: 'Splits' };
    case 'group_invitation':
      return { name: 'Splits' };
    case 'payment_approval':
      return subjectId
        ? { name: 'PaymentApproval', params: { approvalId: subjectId } }
        : { name: 'Inbox' };
    case 'support_case':
      return subjectId
        ? { name: 'SupportCase', params: { caseId: subjectId } }
        : { name: 'SupportCases' };
    case 'card':
      return {
        name: 'Tabs',
        params: { screen: 'Card', params: { cardId: subjectId ?? undefined } },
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
    case 'security':
      return { name: 'Security' };
    default:
      // A newer server can send a type that this version of the app lacks.
      return { name: 'Inbox' };
  }
}
