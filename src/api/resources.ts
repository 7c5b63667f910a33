import type { QueryKey } from '@tanstack/react-query';
import type { queryKeys } from './queryKeys';
import type { Schemas } from './types';

/** A part of the user's data, as a live event names it. */
export type Resource = Schemas['Notification']['resources'][number];

type QueryName = keyof typeof queryKeys;

/** The resources whose change outdates each query. No live event reaches a query with none. */
const QUERY_RESOURCES: Record<QueryName, Resource[]> = {
  // Account
  currentUser: ['account', 'card_program'],
  supportContact: [],
  biometricEnrolment: [],
  biometryType: [],

  // Profile
  devices: ['security'],
  emergencyCodeStatus: ['security'],
  pricing: [],
  closurePreview: ['groups', 'ledger', 'payees', 'splits'],
  closureAttempt: [],
  closureOutcome: [],

  // Wallets and swaps
  wallets: ['ledger'],
  totalBalance: ['ledger'],
  quote: [],
  unresolvedActions: [],
  actionOutcome: [],

  // Loads and cash back
  fundingCards: ['funding_cards'],
  lowBalanceRule: ['account', 'funding_cards', 'ledger'],
  loadLimits: ['account', 'ledger'],
  load: ['ledger'],
  challengedLoads: ['ledger'],
  cashbackSummary: ['ledger'],
  cashbackEntries: ['ledger'],

  // Transactions
  recentTransactions: ['ledger'],
  transactions: ['ledger'],
  transaction: ['cards', 'groups', 'ledger', 'splits'],
  holds: ['ledger'],
  dispute: ['ledger', 'support'],
  caseDisputes: ['ledger'],

  // Cards
  cards: ['cards', 'ledger'],
  openPaymentApprovals: ['payment_approvals'],
  cardSummary: ['cards'],
  cardTokens: ['cards'],
  walletCardStatus: ['cards'],
  cardOrderOptions: ['cards'],
  cardReportPreview: [],
  paymentApproval: ['account', 'cards', 'ledger', 'payment_approvals'],

  // Sends
  payees: ['payees'],
  ownAccount: ['account', 'payees'],
  sendLimits: ['account', 'ledger'],
  recipient: [],
  contacts: [],
  cameraPermission: [],

  // Splits
  split: ['payees', 'splits'],
  splitSummary: ['splits'],
  splitLimits: ['splits'],
  ownedSplits: ['splits'],
  shareRequests: ['splits'],
  recentParticipants: ['splits'],

  // Groups
  groupOverview: ['groups', 'splits'],
  groupLimits: [],
  groupChanges: ['groups'],
  groupPayments: ['groups'],
  groupTrip: ['trips'],
  // A group's first page includes the purchases that are not yet shared.
  expenses: ['groups', 'ledger', 'splits'],
  // It omits the expenses that newer transactions displace from Home.
  recentExpenses: ['groups', 'ledger'],
  expense: ['groups'],
  // That of a shared purchase is the purchase's.
  expenseAnnotation: ['groups', 'ledger'],
  storedValue: [],

  // Notifications
  notifications: ['notifications'],
  unreadCount: ['notifications'],
  notificationPreferences: ['notifications'],
  pushPermission: [],
  resourceVersions: [],

  // Students and offers
  cardProgram: ['card_program'],
  studentId: ['card_program'],
  offers: ['card_program', 'offers'],
  offer: ['card_program', 'offers'],
  myOffers: ['card_program', 'offers'],
  offerCounts: ['account'],
  offerCities: [],

  // Messages
  supportCases: ['support'],
  supportMessages: ['support'],

  // Files
  uploadedPhoto: [],

  // Trips
  trips: ['groups', 'ledger', 'splits', 'trips'],
  currentTrip: ['funding_cards', 'groups', 'ledger', 'splits', 'trips'],
  nextTrip: ['groups', 'ledger', 'splits', 'trips'],
  trip: ['funding_cards', 'groups', 'ledger', 'splits', 'trips'],
  tripCosts: ['groups', 'ledger', 'splits', 'trips'],
  tripBookings: ['groups', 'ledger', 'splits', 'trips'],
  tripChecklist: ['cards', 'funding_cards', 'ledger', 'security', 'trips'],
  tripWrapUp: ['groups', 'ledger', 'splits', 'trips'],
  tripGroups: ['groups', 'trips'],
  tripFormOptions: [],
  transactionTrip: ['groups', 'trips'],
  costTrip: ['groups', 'splits', 'trips'],
  statementMonths: ['ledger'],
  statementFile: ['groups', 'ledger', 'splits', 'trips'],
  expenseExportFile: ['groups', 'ledger', 'splits', 'trips'],

  // Rates
  rates: [],
  rateHistory: [],
  rateTargets: ['rate_targets'],
  priceCurrency: [],
};

export function listQueryResources([queryName]: QueryKey): Resource[] {
  // A stored cache can have a query that this release no longer uses.
  return QUERY_RESOURCES[queryName as QueryName] ?? [];
}
