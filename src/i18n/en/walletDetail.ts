export const walletDetail = {
  available: 'Available to spend',
  audValue: '≈ {{amount}} AUD · indicative',
  actions: { load: 'Load', topUp: 'Top up', swap: 'Swap', send: 'Send' },
  holds: {
    title: '{{amount}} on hold',
    releaseDate: 'Released by {{date}}',
    explanation:
      "Holds are already taken off your balance. Whatever the merchant doesn't charge comes back.",
  },
  negativeBalance: {
    title: 'Your AUD wallet is {{amount}} below zero',
    message:
      "A final charge or reversed cash back was more than it held. You can't send money or pay a split until you top it up. Your other wallets still pay by card.",
    action: 'Load money',
  },
  transactions: 'Transactions',
  empty: {
    title: 'Nothing in {{currency}} yet',
    message: 'Money that goes in or out of this wallet shows up here.',
  },
} as const;
