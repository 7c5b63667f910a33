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
  pending: {
    title_one: 'Your {{amount}} load is still pending',
    title_other: '{{count}} loads totalling {{amount}} are still pending',
    message: 'Loading again is a separate charge to your card.',
  },
  keypad: { decimalPoint: 'Decimal point', delete: 'Delete' },
  receipt: {
    headline: 'Added to your AUD wallet',
    from: 'From',
    newBalance: 'New balance',
    swap: 'Swap to another currency',
  },
} as const;
