export const load = {
  title: 'Load',
  description: 'Load of {{amount}}',
  submit: 'Load {{amount}}',
  feeAndRemaining: 'Fee {{fee}} · {{remaining}} left today',
  limits: {
    minAmount: 'Load {{limit}} or more',
    maxAmount: 'You can load up to {{limit}} at a time',
    remainingToday: 'You have {{limit}} left to load today',
  },
  keypad: { decimalPoint: 'Decimal point', delete: 'Delete' },
  receipt: {
    headline: 'Added to your AUD wallet',
    from: 'From',
    newBalance: 'New balance',
    swap: 'Swap to another currency',
  },
} as const;
