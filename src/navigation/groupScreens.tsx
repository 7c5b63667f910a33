import {
  AddExpenseScreen,
  AddMembersScreen,
  CreateGroupScreen,
  EditExpenseScreen,
  ExpenseDetailScreen,
  GroupChangesScreen,
  GroupScreen,
  GroupSettingsScreen,
  InviteGuestScreen,
  MemberScreen,
  MembersScreen,
  PayMemberScreen,
  PersonalExpensesScreen,
  QueuedExpenseScreen,
  RecordPaymentScreen,
  SettleUpScreen,
  SharePurchasesScreen,
} from '../features/groups';
import { SLIDE_UP_OPTIONS, Stack } from './Stack';

export const groupScreens = (
  <>
    <Stack.Screen
      name="Group"
      component={GroupScreen}
      getId={({ params }) => params.groupId}
    />
    <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
    <Stack.Screen name="GroupChanges" component={GroupChangesScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen name="SharePurchases" component={SharePurchasesScreen} />
    <Stack.Screen name="SettleUp" component={SettleUpScreen} />
    <Stack.Screen name="PersonalExpenses" component={PersonalExpensesScreen} />
    <Stack.Screen name="ExpenseDetail" component={ExpenseDetailScreen} />
    <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
      <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
      <Stack.Screen name="AddMembers" component={AddMembersScreen} />
      <Stack.Screen name="InviteGuest" component={InviteGuestScreen} />
      <Stack.Screen name="AddExpense" component={AddExpenseScreen} />
      <Stack.Screen name="EditExpense" component={EditExpenseScreen} />
      <Stack.Screen name="QueuedExpense" component={QueuedExpenseScreen} />
      <Stack.Screen name="PayMember" component={PayMemberScreen} />
      <Stack.Screen name="RecordPayment" component={RecordPaymentScreen} />
    </Stack.Group>
  </>
);
