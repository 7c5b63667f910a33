export const rates = {
  period: 'Last {{dayCount}} days',
  aboveAverage: '{{percent}}% above average',
  belowAverage: '{{percent}}% below average',
  atAverage: 'About average',
  summary:
    'In the last {{dayCount}} days, 1 {{fromCurrency}} bought between {{minRate}} and {{maxRate}} {{toCurrency}}. It now buys {{currentRate}}.',
  loadFailed: "Can't show the chart",
  noHistory: {
    title: 'No chart yet',
    message: 'It needs a few days of rates.',
  },
  setTarget: 'Set a target',
  picker: { title: 'Currency' },
} as const;
