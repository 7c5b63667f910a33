export const accountClosure = {
  title: 'Close account',
  unverifiedMessage:
    'This closes the account for {{email}}. It has no money or cards, and you can sign up again later.',
  payout: {
    label: 'Goes to your bank',
    estimateLabel: 'Goes to your bank · estimate',
    emptyLabel: 'No money left to send',
    swapNote:
      'Other currencies are swapped to AUD when you close, with no fee.',
    approval:
      "That's above what you can send today, so our team checks the transfer before it leaves.",
    cashback:
      "We'll also pass on {{amount}} of pending cash back once it's due.",
  },
  walletsTitle: 'In your wallets',
  blockers: {
    title: 'Before you can close',
    seeTransactions: 'See transactions',
    load: 'Load money',
  },
  effects: {
    title: 'What else happens',
    cards: 'Your cards are cancelled',
    cardsDetail: 'Move subscriptions and bookings to another card',
    splits: 'Open splits end',
    splitsDetail: 'Unpaid shares are cancelled or declined',
    statements: 'Save your statements',
    statementsDetail: "You can't sign in afterwards",
    retention: 'By law, we keep your records for seven years.',
  },
  bankDetails: {
    title: 'Your bank account',
    message: 'Your money goes here, and so do any later refunds and cash back.',
  },
  review: {
    title: 'Review',
    finalTitle: "You can't undo this",
    finalMessage: "Your cards stop working and you're signed out everywhere.",
    submit: 'Close my account',
    description: 'Account closure',
  },
  outcome: {
    title: 'Your account is closed',
    message:
      'Thanks for travelling with Curlew. You can sign up again for your next trip.',
    payout: {
      completed: 'On its way to your bank',
      awaiting_approval: 'Goes to your bank once our team checks it',
    },
    email: "We've emailed a confirmation",
    emailDetail: "If a refund or cash back arrives later, we'll pass it on",
    checkingTitle: 'Checking your account',
    checkingMessage: "We're finding out whether it closed.",
    unknownTitle: "We can't check yet",
    unknownMessage:
      "We'll keep trying. If your account closed, you'll also get an email that confirms it.",
    skip: "I'll check my email",
  },
} as const;
