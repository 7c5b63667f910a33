export const transactionDetail = {
  rows: {
    kind: 'Type',
    category: 'Category',
    location: 'Where',
    paidFrom: 'Paid from',
    alsoPaidFrom: 'And from',
    addedTo: 'Added to',
    worth: 'Worth',
    rate: 'Rate',
    refunded: 'Refunded',
    sold: 'You swapped',
    bought: 'You got',
    sender: 'From',
    recipient: 'To',
    merchant: 'Merchant',
    reference: 'Reference',
    card: 'Card',
  },
  walletAmount: '{{currency}} wallet · {{amount}}',
  onlineLocation: 'Online · {{location}}',
  detailUnavailable: "Can't show the rest",
  cashback: {
    title: '{{amount}} cash back',
    pending: 'Pending until {{date}}',
    paid: 'Paid to your AUD wallet',
    reversedTitle: 'Cash back reversed',
    reversed: 'You got this payment back',
  },
  hold: {
    title: '{{amount}} is on hold',
    message:
      "The final amount can change. What isn't charged comes back by {{date}}.",
  },
  holdReleased: {
    title: "You weren't charged",
    message: 'The money is back in your {{currency}} wallet.',
  },
  dcc: {
    title: "Charged in AUD, at the merchant's rate",
    message:
      'Their rate usually costs you more. Next time a terminal or ATM asks, choose the local currency.',
    action: 'Block this in card controls',
  },
  payoutPending: {
    title: 'On its way to their bank',
    message: "We'll tell you when it arrives.",
  },
  payoutReturned: {
    title: 'The bank sent this back',
    titleWithReason: 'The bank sent this back: {{reason}}',
    message:
      "The money is in your AUD wallet again. Check the payee's details before you resend it.",
  },
  fundingSwaps: {
    title: 'Swapped to cover it',
    swap: '{{sellAmount}} to {{buyAmount}}',
  },
  links: {
    createSplit: 'Split this',
    createSplitHint: 'Ask friends for their share',
    split: 'See the split',
    splitHint: "Who's paid and who hasn't",
    purchase: 'See the purchase',
    purchaseHint: 'The original card payment',
  },
  declines: {
    insufficient_funds: {
      title: 'Insufficient funds',
      message: "You were {{shortfall}} short, so you weren't charged.",
    },
    card_frozen: {
      title: 'Your card was frozen',
      message: "A frozen card declines every payment, so you weren't charged.",
    },
    card_inactive: {
      title: "This card wasn't activated",
      message: 'Activate it when it arrives, then pay again.',
    },
    card_cancelled: {
      title: 'This card was cancelled',
      message:
        'Pay with your current card, and update it wherever you saved it.',
    },
    online_disabled: {
      title: 'Online payments were off',
      message: "Your card controls stopped this, so you weren't charged.",
    },
    in_store_disabled: {
      title: 'In-store payments were off',
      message: "Your card controls stopped this, so you weren't charged.",
    },
    atm_disabled: {
      title: 'Cash withdrawals were off',
      message: "Your card controls stopped this, so you weren't charged.",
    },
    daily_limit_exceeded: {
      title: 'Over your daily limit',
      message: "Raise this card's limit, or wait until midnight in Sydney.",
    },
    dcc_blocked: {
      title: 'They tried to charge you in AUD',
      message:
        'Their rate usually costs you more, so we blocked it. Pay again in the local currency, or allow AUD once.',
    },
  },
  declineFixes: {
    load: 'Load {{shortfall}}',
    unfreeze: 'Unfreeze card',
    allowDccOnce: 'Allow once',
    openControls: 'Open card controls',
    openCards: 'See your cards',
    resolved: "That's sorted. You can pay again now.",
  },
} as const;
