export const wallets = {
  title: 'Wallets',
  priceCheck: 'Price check',
  emptyWalletsTitle: 'Ready when you are',
  approximately: '≈ {{amount}}',
  balance: 'Balance {{amount}}',
  chooseWallet: 'Choose a wallet',
  currencyChanged:
    'Check the amount: {{amountText}} is now in {{currency}}, not {{previousCurrency}}.',
  swap: 'Swap',
  withdraw: 'Withdraw',
  withdrawHint: 'To your Australian bank account',
  topUp: { load: 'Load money', swap: 'Swap to {{currency}}' },
  rateAge: {
    open: 'Rate from {{age}}',
    closed: 'Market closed · rate from {{age}}',
    now: 'just now',
    minutes_one: 'a minute ago',
    minutes_other: '{{count}} minutes ago',
    hours_one: 'an hour ago',
    hours_other: '{{count}} hours ago',
    days_one: 'a day ago',
    days_other: '{{count}} days ago',
  },
  noWallet: {
    title: 'Spend {{currency}} from your AUD',
    message:
      "There's no {{name}} wallet, but your card still works wherever it's accepted. It pays from your AUD wallet, with no fee.",
  },
} as const;
