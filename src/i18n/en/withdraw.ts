export const withdraw = {
  title: 'Withdraw',
  description: 'Withdrawal of {{amount}}',
  sendHome: 'Send {{amount}} home',
  australiaOnly: 'We only pay Australian accounts, in AUD.',
  empty: {
    title: 'Nothing to withdraw',
    message: 'Money left in your wallets can go back to your bank from here.',
  },
  account: {
    title: 'My bank account',
    add: 'Add my bank account',
    addHint: 'In your name, at an Australian bank',
    nameHint:
      'Withdrawals are paid in your legal name, to an account of your own.',
    submit: 'Save account',
  },
  wallets: {
    title: 'From',
    held: '{{amount}} on hold stays',
    audAmount: 'Amount from AUD',
    audAmountHint: 'Type less to keep some in your wallet',
    aboveBalance: "That's more than your AUD balance",
    total: 'Total',
    submit: 'Review',
  },
  review: {
    title: 'Review',
    headline: "You're withdrawing",
    nothingToday: 'Nothing can go right now',
    debt: 'Repays your AUD wallet',
    expectedBy: 'Expected by {{date}}',
    firstWithdrawal:
      "It's your first withdrawal to this account, so we'll check it's you.",
    refresh: 'Refresh total',
    submit: 'Withdraw {{amount}}',
  },
  remainders: {
    send_cap: {
      title: '{{amounts}} stays for now',
      message:
        'You can send {{cap}} a day. Withdraw more when that resets at {{time}}.',
    },
    swap_cap: {
      title: '{{amounts}} stays for now',
      message: "You've reached your daily swap limit. It resets at {{time}}.",
    },
    rate_unavailable: {
      title: '{{amounts}} stays for now',
      message: "We don't have a live rate to swap it at. Try again shortly.",
    },
    below_one_cent: {
      title: '{{amounts}} stays',
      message: "It's worth less than a cent, so it can't be swapped.",
    },
    held: {
      title: '{{amounts}} is on hold',
      message:
        "It's kept for card payments. You can withdraw whatever is released.",
    },
  },
  receipt: {
    pending: 'On its way to your bank',
    inReview: 'Waiting to go to your bank',
  },
} as const;
