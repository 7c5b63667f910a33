import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas, WalletCurrency } from '../api';

/** What a note or a receipt belongs to. */
export interface AnnotationSubject {
  type: 'expense' | 'transaction';
  id: string;
}

export type TabRoutes = {
  Home: undefined;
  Wallets: undefined;
  Card: { cardId?: string } | undefined;
  Offers: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // Onboarding
  Welcome: undefined;
  SignUp: { email: string; mobile: string } | undefined;
  SignUpCode: { email: string; oneTimeCode: Schemas['OneTimeCode'] };
  SignUpDetails: undefined;
  SignUpDocument: undefined;
  Verification: undefined;
  CloseUnverifiedAccount: undefined;
  SignIn: { email: string } | undefined;
  SignInCode: { email: string; oneTimeCode: Schemas['OneTimeCode'] };
  ForgotPassword: { email: string };
  ResetPassword: { email: string; oneTimeCode: Schemas['OneTimeCode'] };

  // Wallets
  WalletDetail: { currency: WalletCurrency };
  Swap:
    | {
        fromCurrency?: WalletCurrency;
        toCurrency?: WalletCurrency;
        sellAmount?: string;
        buyAmount?: string;
      }
    | undefined;
  SwapReceipt: { swap: Schemas['Swap'] };

  // Loads and cash back
  /** `declineMessage` is why the previous attempt at `amount` failed. */
  Load: { amount?: string; declineMessage?: string | null } | undefined;
  LoadStatus: { loadId: string };
  LoadReceipt: { load: Schemas['Load'] };
  AutoTopUp: undefined;
  EditAutoTopUp: { rule: Schemas['LowBalanceRule'] };
  EditLowBalanceAlert: { rule: Schemas['LowBalanceRule'] };
  Cashback: undefined;

  // Transactions
  Transactions: { cardId?: string } | undefined;
  TransactionDetail: { transactionId: string };
  EditNote: { subject: AnnotationSubject };
  ReceiptFiles: { subject: AnnotationSubject };
  ReceiptPhoto: { receiptFile: Schemas['ReceiptFile'] };
  CreateDispute: { transaction: Schemas['Transaction']; maxAmount: string };
  ReleaseHold: { transaction: Schemas['Transaction'] };
  Dispute: { disputeId: string };

  // Cards
  CardStatus: { cardId: string };
  CardControls: { cardId: string };
  DailyLimit: { cardId: string };
  /** The default is the virtual card. */
  PhoneWallets: { cardId: string } | undefined;
  WalletGuide: { cardId: string };
  OrderCard: undefined;
  ActivateCard: { cardId: string };
  ChangePin: { cardId: string };
  SecureCard: { cardId: string; transactionId?: string } | undefined;
  ReportPayments: {
    card: Schemas['Card'];
    reason: Schemas['ReportCardRequest']['reason'];
    transactionId?: string;
  };
  ReplaceCard: {
    card: Schemas['Card'];
    reason: Schemas['ReportCardRequest']['reason'];
    transactionIds: string[];
  };
  CardSecured: {
    cardType: Schemas['Card']['type'];
    supportCase: Schemas['SupportCase'] | null;
  };
  PaymentApproval: { approvalId: string };

  // Sends
  Send: { currency?: WalletCurrency } | undefined;
  SendAmount: { payee: Schemas['Payee']; currency?: WalletCurrency };
  SendByCode: { mobile: string; currency?: WalletCurrency; amount?: string };
  SendReview: {
    payee: Schemas['Payee'];
    currency: WalletCurrency;
    amount: string;
    reference: string;
  };
  SendReceipt: { payment: Schemas['Payment'] };
  Payees: undefined;
  AddPayee:
    { kind: Schemas['Payee']['kind']; continuesToSend: boolean } | undefined;
  ScanCode: undefined;
  MyCode: undefined;

  // Withdrawals
  /** `currencies` start selected. Without them, every wallet that has money does. */
  Withdraw: { currencies?: WalletCurrency[] } | undefined;
  /** With a `selection`, saving the account continues to its review. */
  OwnAccount:
    { selection: Schemas['CreateWithdrawalQuoteRequest'] } | undefined;
  WithdrawReview: {
    selection: Schemas['CreateWithdrawalQuoteRequest'];
    payee: Schemas['Payee'];
  };
  WithdrawReceipt: { withdrawal: Schemas['Withdrawal'] };

  // Splits
  Splits: undefined;
  CreateSplit:
    | {
        transactionId: string;
        title: string;
        total: string;
        currency: WalletCurrency;
      }
    | undefined;
  SplitReview: { request: Schemas['CreateSplitRequest'] };
  SplitDetail: { splitId: string };
  AddParticipant: {
    split: Schemas['Split'];
    replacedShare?: Schemas['SplitShare'];
  };
  PayShare: { split: Schemas['Split']; share: Schemas['SplitShare'] };
  RepayShare: { split: Schemas['Split']; share: Schemas['SplitShare'] };
  ShareReceipt: { sharePayment: Schemas['SharePayment'] };

  // Groups
  CreateGroup: undefined;
  Group: { groupId: string };
  GroupSettings: { groupId: string };
  GroupChanges: { groupId: string; expenseId?: string };
  Members: { groupId: string };
  Member: { groupId: string; memberId: string };
  AddMembers: { group: Schemas['Group'] };
  InviteGuest: { member: Schemas['GroupMember'] };
  SharePurchases: { groupId: string };
  SettleUp: { groupId: string };
  PayMember: {
    group: Schemas['Group'];
    suggestion: Schemas['SuggestedPayment'];
  };
  RecordPayment: {
    group: Schemas['Group'];
    suggestion: Schemas['SuggestedPayment'];
  };

  // Expenses
  PersonalExpenses: undefined;
  /** A null `groupId` starts a personal expense. With no parameters, the last group is selected. */
  AddExpense:
    | { groupId: string | null; purchase?: Schemas['ShareablePurchase'] }
    | undefined;
  QueuedExpense: { request: Schemas['CreateExpenseRequest'] };
  ExpenseDetail: { expenseId: string; cachedExpense?: Schemas['Expense'] };
  EditExpense: {
    expense: Schemas['Expense'];
    removedMembers: Schemas['MemberReference'][];
  };

  // Notifications
  Inbox: undefined;
  NotificationPreferences: undefined;

  // Students and offers
  CardProgram: undefined;
  StudentId: undefined;
  StudentApplication: undefined;
  MyOffers: undefined;
  OfferDetail: { offer: Schemas['Offer'] };
  OfferWebsite: { partner: string; url: string };

  // Profile
  ConfirmMobile: undefined;
  FundingCards: undefined;
  Security: undefined;
  Appearance: undefined;
  ChangePassword: undefined;
  EmergencyCode: undefined;
  PersonalDetails: undefined;
  ChangeAddress: undefined;
  ChangeContact: { contactKind: 'email' | 'mobile' };
  ContactCode: {
    contactKind: 'email' | 'mobile';
    recipient: string;
    oneTimeCode: Schemas['OneTimeCode'];
  };
  Help: undefined;
  Pricing: undefined;
  CloseAccount: undefined;
  ClosureBankDetails: undefined;
  ClosureReview: { bankDetails?: Schemas['BankDetailsRequest'] };

  // Messages
  SupportCases: undefined;
  SupportCase: { caseId: string };
  NewMessage:
    { topic?: Schemas['CreateSupportCaseRequest']['topic'] } | undefined;
  SupportPhoto: { attachment: Schemas['Attachment'] };

  // Trips
  Trips: undefined;
  TripDetail: { tripId: string };
  TripForm: { trip: Schemas['Trip'] } | undefined;
  CountCash: { tripId: string; currency: string };
  TripWrapUp: { tripId: string };

  // Exports
  Statements: { trip: Schemas['Trip'] } | undefined;
  ExpenseExport: { trip: Schemas['Trip'] } | undefined;

  // Rates
  PriceCheck: undefined;
  PriceCurrency: undefined;
  RateTargets: undefined;
  CreateRateTarget: {
    fromCurrency: WalletCurrency;
    toCurrency: WalletCurrency;
  };
};

/** The name of any screen, with that screen's parameters. */
export type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

export type StackScreenProps<RouteName extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
