export const walletDetail = {
  available: 'Available to spend',
  overdrawn: 'Below zero',
  audValue: '≈ {{amount}} AUD · indicative',
  actions: { load: 'Load', topUp: 'Top up', swap: 'Swap', send: 'Send' },
  holds: {
    title: '{{amount}} on hold',
    explanation:
      "Holds are already taken off your balance. Whatever the merchant doesn't charge comes back.",
  },
  negativeBalance: {
    title: 'Your AUD wallet is {{amount}} below zero',
    message:
      'This can happen after a tip, a late charge or a chargeback. Load or swap into AUD to send money and pay splits again.',
    action: 'Load money',
  },
  exchangeRate: 'Exchange rate',
  transactions: 'Transactions',
  empty: {
    title: 'Nothing in {{currency}} yet',
    message: 'Money that goes in or out of this wallet shows up here.',
  },
} as const;
