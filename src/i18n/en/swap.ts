export const swap = {
  title: 'Swap',
  description: 'Swap of {{amount}} to {{currency}}',
  sell: 'You swap',
  buy: 'You get',
  reverse: 'Reverse currencies',
  rate: 'Rate',
  ratePlaceholder: 'Enter an amount',
  rateLoading: 'Getting a live rate',
  rateHeldFor: 'Rate held for',
  secondsLeft: '{{seconds}} s',
  rateExpired: 'Expired',
  refreshRate: 'Refresh rate',
  aboveBalance: "That's more than your {{currency}} balance",
  receipt: {
    headline: 'Added to your {{currency}} wallet',
    sold: 'You swapped',
  },
} as const;
