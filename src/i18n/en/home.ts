export const home = {
  greeting: 'Hi, {{name}}',
  totalBalance: 'Total balance · indicative',
  openProfile: 'Open profile',
  scanCode: 'Scan to pay',
  actions: { load: 'Load', swap: 'Swap', send: 'Send', split: 'Split' },
  wallets: 'Wallets',
  empty: {
    title: 'Load money to get started',
    message: "It's free and lands straight away.",
    action: 'Load money',
    walletsTitle: '{{walletCount}} wallets',
    walletsSubtitle: 'Ready when you are',
  },
} as const;
