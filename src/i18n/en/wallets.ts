export const wallets = {
  title: 'Wallets',
  search: 'Currency or country',
  priceCheck: 'Price check',
  emptyWalletsTitle: 'Ready when you are',
  approximately: '≈ {{amount}}',
  balance: 'Balance {{amount}}',
  chooseWallet: 'Choose a wallet',
  currencyChanged:
    'Check the amount: {{amountText}} is now in {{currency}}, not {{previousCurrency}}.',
  swap: 'Swap',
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
  noMatch: {
    title: 'No wallet for that',
    message: 'Your card still works there. It pays from AUD, with no fee.',
  },
} as const;
