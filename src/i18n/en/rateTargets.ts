export const rateTargets = {
  title: 'Target rates',
  create: 'New target',
  description: 'Target rate for {{fromCurrency}} to {{toCurrency}}',
  pair: '{{fromCurrency}} to {{toCurrency}}',
  currentRate: 'Latest {{rate}}',
  progress: 'Latest {{rate}} · {{percent}}%\u00a0to\u00a0go',
  target: 'Target',
  whenReached: 'Then',
  notifies: 'Notify me',
  swaps: 'Swap {{amount}} once',
  aboveBalance:
    "That's more than your {{fromCurrency}} balance. Top it up, or we'll only notify you.",
  limitReached:
    'You can have {{maxCount}} targets at once. Cancel one to add another.',
  endedTitle: 'Finished',
  outcomes: {
    swapped: 'Swapped {{amount}} · {{day}}',
    notified: 'Reached · {{day}}',
    insufficient_funds: 'Not enough {{fromCurrency}} to swap · {{day}}',
    cap_exceeded: 'Over your daily swap limit · {{day}}',
    account_unavailable: 'Reached, but not swapped · {{day}}',
    cancelled: 'Cancelled · {{day}}',
  },
  empty: {
    title: 'Name your rate',
    message: "When it gets there, we'll tell you or swap for you.",
  },
  cancel: {
    spokenLabel: 'Cancel the target {{rate}}',
    title: 'Cancel this target?',
    message: "We'll stop watching for {{rate}}.",
    confirm: 'Cancel target',
    keep: 'Keep it',
    done: 'Target cancelled',
  },
  form: {
    title: 'New target',
    from: 'From {{fromCurrency}}',
    rate: 'When 1 {{fromCurrency}} buys',
    suggestion: '+{{percent}}%',
    rateErrors: {
      invalid: 'Enter a rate like {{rate}}',
      alreadyMet: "Enter a rate above today's {{rate}}",
    },
    swapAutomatically: 'Swap for me',
    onlyNotifies: "Off, so we'll only notify you",
    swapsOnce: 'Once, with no fee',
    minBuyAmount: 'Once, for at least {{amount}}',
    amount: 'Amount to swap',
    notReserved: {
      title: 'No money is set aside',
      message:
        "You can still spend it. If your {{fromCurrency}} wallet is short when the rate gets there, we'll only notify you.",
    },
    submit: 'Set target',
    done: "We're watching that rate",
  },
} as const;
