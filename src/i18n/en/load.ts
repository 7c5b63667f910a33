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
  challenge: {
    title: 'Confirm with your bank',
    failure: {
      title: "Can't open your bank's page",
      message: 'Check your connection, then try again.',
    },
    checking: {
      title: 'Checking with your bank',
      message:
        "We'll add your {{amount}} as soon as your bank approves it. You can leave, and we'll let you know.",
      reopen: "Back to your bank's page",
    },
    review: {
      title: "We're checking this load",
      message:
        "Your bank charged your card late, which takes you over your load limit. We'll add your {{amount}} once we've checked it, and let you know.",
    },
    cancellation: {
      title: 'Cancel this load?',
      message:
        "If your bank has already approved it, we'll still add the money.",
      confirm: 'Cancel load',
      dismiss: 'Keep going',
      done: 'Load cancelled',
      failed:
        "We couldn't confirm the cancellation. An unfinished load expires by itself.",
    },
    waiting: {
      title: "Your {{amount}} load isn't finished",
      message: "Your bank wants to check that it's you.",
      action: 'Finish load',
    },
  },
  keypad: { decimalPoint: 'Decimal point', delete: 'Delete' },
  receipt: {
    headline: 'Added to your AUD wallet',
    from: 'From',
    newBalance: 'New balance',
    swap: 'Swap to another currency',
  },
} as const;
