export const secureCard = {
  title: 'Secure your card',
  chooseCard: 'Which card?',
  freezeTitle: 'Not sure yet?',
  freezeMessage: 'Freeze it for now, and unfreeze any time.',
  freezeAction: 'Just freeze it',
  freezeAndContinue: 'Freeze card and continue',
  frozen: 'Card •••• {{last4}} is frozen.',
  reasonTitle: 'What happened?',
  reasons: {
    fraud: "A payment wasn't me",
    lost: "It's lost",
    stolen: 'It was stolen',
    skimmed: 'It was skimmed or copied',
    keptByAtm: 'An ATM kept it',
    damaged: "It's damaged",
    notReceived: 'It never arrived',
    phoneLost: 'I lost my phone',
    detailsStolen: 'Someone has its details',
  },
  payments: {
    title: "Which weren't you?",
    message: "Choose every payment you don't recognise.",
    emptyTitle: 'No payments to check',
    emptyMessage: 'If one shows up later, open it and report it.',
  },
  outcome: {
    title: 'What happens next',
    virtual: {
      title: 'A new card number, at once',
      subtitle: 'The old one stops for good',
    },
    physical: {
      title: 'You decide on a new card',
      subtitle: "We won't cancel this one before then",
    },
    caseTitle: 'One case, with messages',
    caseSubtitle: "We'll update you by {{date}}",
    moneyTitle: 'Your money is safe',
    moneySubtitle: 'It stays in your wallets',
  },
  address: {
    title: 'Where should it go?',
    message: 'Your old card is cancelled with this order.',
  },
  continueWith: 'Continue with {{paymentCount}} to report',
  replace: 'Replace card',
  reportAndReplace: 'Report {{paymentCount}} and replace card',
  cancel: 'Cancel without a new card',
  reportAndCancel: 'Report and cancel without a new card',
  confirmation: {
    title: 'Cancel this card?',
    messages: {
      virtual:
        "It stops working for good, and you get a new number. You can't undo this.",
      physical:
        "It stops working for good, and we won't send a new one. You can order one later from the Card tab.",
    },
    confirm: 'Cancel card',
    keep: 'Keep card',
  },
  result: {
    title: 'Old card cancelled',
    messages: {
      ready:
        'Here is your new card. Update its number wherever you saved the old one.',
      issuing:
        "We're making your new card, and we'll tell you when it's ready.",
      ordered: "We've ordered your new one. Activate it when it arrives.",
      none: "We haven't ordered a new one. Your money stays in your wallets.",
    },
  },
} as const;
