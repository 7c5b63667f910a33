export const tripCosts = {
  title: 'Costs',
  empty: {
    title: 'No costs yet',
    message:
      'Card payments, expenses and your share of bills on this trip show up here.',
  },
  rows: {
    share: 'Your share of {{price}}',
    deposit: 'Deposit on hold',
    partDeposit: 'The rest is on hold',
    refunded: 'Refunded or released',
    withdrawal: 'Cash withdrawal',
    withdrawalRest: 'The rest of {{price}} cash',
    notSpent: '{{price}}, not spending',
  },
  deposits: {
    title: 'Deposits on hold',
    hint: 'Not counted until charged',
  },
  bookings: {
    title: 'Booked for this trip?',
    details: '{{date}} · {{amount}}',
    add: 'Add',
    spokenAdd: 'Add {{title}} to this trip',
    dismiss: "{{title}} isn't for this trip",
    done: {
      add: 'Added to this trip',
      dismiss: "We won't suggest that again for this trip",
    },
  },
  cash: {
    title: 'Count your cash',
    balance: '{{amount}} should be left',
    noBalance: 'Add any {{currency}} that you carry',
    expected: 'You should have',
    expectedHint: 'From your withdrawals, cash expenses and counts',
    amount: 'Cash you have now, in {{currency}}',
    exact: 'It all adds up.',
    surplus: "That's {{amount}} more than we expected. It isn't spending.",
    category: 'Where did the other {{amount}} go?',
    notSpent: "It wasn't spending",
    notSpentHint: 'You paid someone back, or changed it',
    submit: 'Save count',
    done: 'Cash counted',
    empty: {
      title: 'No cash to count',
      message: 'ATM withdrawals on this trip show up here.',
    },
  },
} as const;
