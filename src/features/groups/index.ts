export { CashExpenseRow } from './components/CashExpenseRow';
export { ExpenseQueueNotices } from './components/ExpenseQueueNotices';
export { ExpenseSenderProvider } from './components/ExpenseSenderProvider';
export { GroupDebtNotice } from './components/GroupDebtNotice';
export { OpenInvitations } from './components/OpenInvitations';
export {
  useDiscardUserExpenses,
  useExpenseQueue,
} from './hooks/useExpenseQueue';
export { usePrefetchGroups } from './hooks/useGroupQueries';
export { AddExpenseScreen } from './screens/AddExpenseScreen';
export { AddMembersScreen } from './screens/AddMembersScreen';
export { CreateGroupScreen } from './screens/CreateGroupScreen';
export { EditExpenseScreen } from './screens/EditExpenseScreen';
export { ExpenseDetailScreen } from './screens/ExpenseDetailScreen';
export { GroupChangesScreen } from './screens/GroupChangesScreen';
export { GroupScreen } from './screens/GroupScreen';
export { GroupSettingsScreen } from './screens/GroupSettingsScreen';
export { InviteGuestScreen } from './screens/InviteGuestScreen';
export { MemberScreen } from './screens/MemberScreen';
export { MembersScreen } from './screens/MembersScreen';
export { PayMemberScreen } from './screens/PayMemberScreen';
export { PersonalExpensesScreen } from './screens/PersonalExpensesScreen';
export { QueuedExpenseScreen } from './screens/QueuedExpenseScreen';
export { RecordPaymentScreen } from './screens/RecordPaymentScreen';
export { SettleUpScreen } from './screens/SettleUpScreen';
export { SharePurchasesScreen } from './screens/SharePurchasesScreen';
export { SplitOverviewScreen } from './screens/SplitOverviewScreen';
