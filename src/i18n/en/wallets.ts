export const wallets = {
  title: 'Wallets',
  search: 'Currency or country',
  priceCheck: 'Price check',
  emptyWalletsTitle: 'Ready when you are',
  approximately: '≈ {{amount}}',
  balance: 'Balance {{amount}}',
  chooseWallet: 'Choose a wallet',
  swap: 'Swap',
  noMatch: {
    title: 'No wallet for that',
    message: 'Your card still works there. It pays from AUD, with no fee.',
  },
} as const;
