export { GroupDebtNotice } from './components/GroupDebtNotice';
export { RejectedExpensesNotice } from './components/RejectedExpensesNotice';
export {
  useDiscardUserExpenses,
  useExpenseQueue,
} from './hooks/useExpenseQueue';
export { useExpenseSender } from './hooks/useExpenseSender';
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
