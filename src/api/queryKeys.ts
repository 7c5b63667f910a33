/** The first element of a key is the query's name, which has a row in resources.ts. */
export const queryKeys = {
  // Account
  currentUser: ['currentUser'],
  supportContact: ['supportContact'],
  biometricEnrolment: ['biometricEnrolment'],
  biometryType: ['biometryType'],

  // Profile
  devices: ['devices'],
  emergencyCodeStatus: ['emergencyCodeStatus'],
  pricing: ['pricing'],
  closurePreview: ['closurePreview'],
  closureAttempt: ['closureAttempt'],
  closureOutcome: ['closureOutcome'],

  // Wallets and swaps
  wallets: ['wallets'],
  totalBalance: ['totalBalance'],
  quote: (request: object | null) => ['quote', request],
  unresolvedActions: ['unresolvedActions'],
  actionOutcome: (idempotencyKey?: string) => ['actionOutcome', idempotencyKey],

  // Loads and cash back
  fundingCards: ['fundingCards'],
  lowBalanceRule: ['lowBalanceRule'],
  loadLimits: ['loadLimits'],
  load: (loadId: string) => ['load', loadId],
  challengedLoads: ['challengedLoads'],
  cashbackSummary: ['cashbackSummary'],
  cashbackEntries: (state?: string) => ['cashbackEntries', state],

  // Transactions
  recentTransactions: ['recentTransactions'],
  transactions: (filters: object) => ['transactions', filters],
  transaction: (transactionId: string) => ['transaction', transactionId],
  holds: ['holds'],
  dispute: (disputeId: string) => ['dispute', disputeId],
  caseDisputes: (caseId: string) => ['caseDisputes', caseId],

  // Cards
  cards: ['cards'],
  cardSummary: (cardId: string) => ['cardSummary', cardId],
  cardTokens: (cardId: string) => ['cardTokens', cardId],
  walletCardStatus: (cardId: string) => ['walletCardStatus', cardId],
  cardOrderOptions: ['cardOrderOptions'],
  cardReportPreview: (cardId: string) => ['cardReportPreview', cardId],
  openPaymentApprovals: ['openPaymentApprovals'],
  paymentApproval: (approvalId: string) => ['paymentApproval', approvalId],

  // Sends
  payees: ['payees'],
  ownAccount: ['ownAccount'],
  sendLimits: ['sendLimits'],
  recipient: (mobile: string) => ['recipient', mobile],
  contacts: ['contacts'],
  cameraPermission: ['cameraPermission'],

  // Splits
  split: (splitId: string) => ['split', splitId],
  splitSummary: ['splitSummary'],
  splitLimits: ['splitLimits'],
  ownedSplits: (state?: string) => ['ownedSplits', state],
  shareRequests: (state?: string) => ['shareRequests', state],
  recentParticipants: ['recentParticipants'],

  // Groups
  recentExpenses: ['recentExpenses'],
  groupOverview: ['groupOverview'],
  groupLimits: ['groupLimits'],
  groupChanges: (filters: object) => ['groupChanges', filters],
  groupPayments: (groupId: string) => ['groupPayments', groupId],
  groupTrip: (groupId: string) => ['groupTrip', groupId],
  expenses: (groupId: string | null) => ['expenses', groupId],
  expense: (expenseId: string) => ['expense', expenseId],
  expenseAnnotation: (expenseId: string) => ['expenseAnnotation', expenseId],
  storedValue: (storageKey: string) => ['storedValue', storageKey],

  // Notifications
  notifications: ['notifications'],
  unreadCount: ['unreadCount'],
  notificationPreferences: ['notificationPreferences'],
  pushPermission: ['pushPermission'],
  resourceVersions: ['resourceVersions'],

  // Students and offers
  cardProgram: ['cardProgram'],
  studentId: ['studentId'],
  offers: (filters: object) => ['offers', filters],
  offer: (offerId: string) => ['offer', offerId],
  myOffers: ['myOffers'],
  offerCounts: ['offerCounts'],
  offerCities: (search: string) => ['offerCities', search],

  // Messages
  supportCases: ['supportCases'],
  supportMessages: (caseId: string) => ['supportMessages', caseId],

  // Files
  uploadedPhoto: (fileId: string) => ['uploadedPhoto', fileId],

  // Trips
  trips: ['trips'],
  currentTrip: ['currentTrip'],
  nextTrip: ['nextTrip'],
  trip: (tripId: string) => ['trip', tripId],
  tripChecklist: (tripId: string) => ['tripChecklist', tripId],
  tripWrapUp: (tripId: string) => ['tripWrapUp', tripId],
  tripGroups: (tripId: string) => ['tripGroups', tripId],
  tripCosts: (tripId: string) => ['tripCosts', tripId],
  tripBookings: (tripId: string) => ['tripBookings', tripId],
  costTrip: (recordId: string) => ['costTrip', recordId],
  tripFormOptions: ['tripFormOptions'],
  transactionTrip: (transactionId: string) => [
    'transactionTrip',
    transactionId,
  ],
  statementMonths: ['statementMonths'],
  statementFile: (request?: object) => ['statementFile', request],
  expenseExportFile: (request?: object) => ['expenseExportFile', request],

  // Rates
  rates: ['rates'],
  rateHistory: (request: object) => ['rateHistory', request],
  rateTargets: ['rateTargets'],
  priceCurrency: ['priceCurrency'],
};
