export const home = {
  greeting: 'Hi, {{name}}',
  totalBalance: 'Total balance · indicative',
  openProfile: 'Open profile',
  scanCode: 'Scan to pay',
  actions: { load: 'Load', swap: 'Swap', send: 'Send', split: 'Split' },
  frozenCards: {
    titles: {
      all: 'Your cards are frozen',
      virtual: 'Your virtual card is frozen',
      physical: 'Your physical card is frozen',
    },
    message_one: 'New payments are declined until you unfreeze or replace it.',
    message_other:
      'New payments are declined until you unfreeze or replace them.',
    action_one: 'Manage card',
    action_other: 'Manage cards',
  },
  empty: {
    title: 'Load money to get started',
    message: "It's free and lands straight away.",
    action: 'Load money',
    walletsTitle: '{{walletCount}} wallets',
    walletsSubtitle: 'Ready when you are',
  },
} as const;
