export const cashback = {
  title: 'Cash back',
  pill: {
    earned: '{{amount}} cash back this month',
    offer: 'Earn {{rate}} cash back overseas',
  },
  totals: {
    lifetimeAUD: 'Earned so far',
    thisMonthAUD: 'This month',
    pendingAUD: 'Pending',
    paidAUD: 'Paid',
  },
  rules: {
    title: 'Earn {{rate}} back overseas',
    payout: 'Added to your AUD wallet after {{pendingDays}} days',
  },
  filters: { all: 'All', pending: 'Pending', paid: 'Paid' },
  states: {
    pending: 'Pending until {{date}}',
    paid: 'Paid {{date}}',
    reversed: 'Reversed · refunded',
  },
  empty: {
    all: {
      title: 'No cash back yet',
      message: 'Pay by card overseas to start earning.',
    },
    pending: {
      title: 'Nothing pending',
      message: "New cash back waits here until it's paid.",
    },
    paid: {
      title: 'Nothing paid yet',
      message: 'Cash back moves here when it reaches your AUD wallet.',
    },
  },
} as const;
