export const transactionDetail = {
  actions: {
    split: 'Split',
    splitName: 'Split this',
    report: 'Report',
    messages: 'Messages',
  },
  rows: {
    status: 'Status',
    kind: 'Type',
    category: 'Category',
    location: 'Where',
    paidFrom: 'Paid from',
    heldFrom: 'Held from',
    takenFrom: 'Taken from',
    alsoPaidFrom: 'And from',
    addedTo: 'Added to',
    rate: 'Rate',
    operatorFee: "ATM owner's fee",
    ownFee: 'Curlew fee',
    refunded: 'Refunded',
    disputeCredit: 'Credited by Curlew',
    declineReason: 'Reason',
    sold: 'You swapped',
    bought: 'You got',
    sender: 'From',
    recipient: 'To',
    descriptor: 'On your statement',
    reference: 'Reference',
    card: 'Card',
  },
  walletAmount: '{{currency}} wallet · {{amount}}',
  includedAmount: '{{amount}} included',
  onlineLocation: 'Online · {{location}}',
  detailUnavailable: "Can't show the rest",
  cashback: {
    title: '{{amount}} cash back',
    pending: 'Pending until {{date}}',
    paid: 'Paid to your AUD wallet',
    reversedTitle: 'Cash back reversed',
    reversed: 'You got this payment back',
  },
  noCashback: {
    title: 'No cash back',
    pendingTitle: 'No cash back yet',
    reasons: {
      declined: 'This payment was declined',
      not_charged: "In the end, you didn't pay anything",
      cash_withdrawal: "Cash withdrawals don't earn it",
      in_australia: 'This merchant is based in Australia',
      unknown_country: "The merchant didn't say which country it's in",
      category:
        "The card network doesn't list this merchant under food, drinks, transport or stays",
      too_small: 'It would come to less than a cent',
      refunded: 'You got this payment back',
      pending: "You'll earn it when the merchant charges you",
    },
    unknownReason: 'See which payments earn it',
  },
  hold: {
    title_one: '{{amounts}} is on hold',
    title_other: '{{amounts}} are on hold',
    captured: '{{amount}} has been charged so far.',
    fallback: "AUD covers what your {{currency}} wallet couldn't.",
    notCaptured: 'The final amount can change.',
    releaseDate: "What isn't charged comes back by {{date}}.",
    requestRelease: 'Already paid? Send your bill',
  },
  holdReleased: {
    title: "You weren't charged",
    message: 'The hold has ended, and the money is yours to spend again.',
  },
  chargeReversed: {
    title: 'This charge was reversed',
    message: 'You got all of it back.',
  },
  partlyReversed: {
    title: 'Part of this charge was reversed',
    message:
      'You got that part back. The amount above is what you paid in the end.',
  },
  fallback: {
    title: 'Part of a larger payment',
    message: "AUD covered this part, as your {{currency}} wallet couldn't.",
  },
  fallbackReturned: {
    title: 'This part is back in your AUD wallet',
    message: 'It was no longer needed for this payment in {{currency}}.',
  },
  timeline: {
    steps: {
      held: 'Held',
      raised: 'Hold raised',
      charged: 'Charged',
      released: 'Returned to you',
      charge_reversed: 'Charge reversed',
      refund_announced: 'Refund announced',
      refund_cancelled: 'Refund cancelled',
      refunded: 'Refund sent',
      refund_reversed: 'Refund taken back',
    },
    finalCharge: 'Final charge to come',
    releaseDate: 'Or returned by {{date}}',
    excessRefund:
      "We check any refund above the price first. It's listed separately.",
  },
  chargeback: {
    title: "The card's bank took this back",
    message:
      "A load from this card was disputed. If that's a mistake, ask the bank to withdraw the dispute, and we'll return the money when it does.",
  },
  refunds: {
    announced: {
      title: "You can't spend this yet",
      message:
        "The merchant has announced this refund but hasn't sent the money. We'll tell you when it arrives.",
    },
    excess: {
      title: "We're checking this refund",
      message:
        "It's more than you paid, so you can't spend it yet. We'll tell you when the check is done.",
    },
    unmatched: {
      title: "We're checking this refund",
      message:
        "It doesn't match a purchase, so you can't spend it yet. We'll tell you when the check is done.",
    },
    cancelled: {
      title: "This refund won't reach your wallet",
      message:
        "Either the merchant cancelled it, or we'd already paid you back after you reported the payment.",
    },
    returned: {
      title: 'This refund went back to the merchant',
      message: 'It never reached your wallet. Ask them if you still expect it.',
    },
    dispute: {
      title: 'Curlew paid you this',
      message:
        "It's for a payment you reported. If the merchant returns the same money later, you won't get it twice.",
    },
    recovery: {
      title: 'We took our credit back',
      message:
        'The merchant reversed the charge you reported, so that money has come back from them instead.',
    },
    takenBack: {
      title: 'A refund was taken back',
      message:
        'The merchant reversed an earlier refund, or lowered the charge that it was for.',
    },
  },
  dcc: {
    title: "Charged in AUD, at the merchant's rate",
    message:
      'Their rate usually costs you more. Next time a terminal or ATM asks, choose the local currency.',
    action: 'Block this in card controls',
  },
  partialApproval: {
    title: 'Approved in part',
    message:
      'They asked for more than your balance or daily limit allowed. If anything is left to pay, use another payment method.',
  },
  payoutPending: {
    title: 'On its way to their bank',
    withdrawalTitle: 'On its way to your bank',
    message: "We'll tell you when it arrives.",
    messageWithDate:
      "It's expected by {{date}}. We'll tell you when it arrives.",
  },
  payoutInReview: {
    title: 'Our team is checking this transfer',
    message: "{{reason}} We'll tell you when that's done.",
  },
  payoutRejected: {
    title: "We didn't send this transfer",
    message:
      "{{reason}} We couldn't approve this one, so the money is in your AUD wallet again.",
  },
  payoutReturned: {
    title: 'The bank sent this back',
    titleWithReason: 'The bank sent this back: {{reason}}',
    message:
      'The money is in your AUD wallet again. Check the account details before you resend it.',
  },
  fundingSwaps: {
    title: 'Swapped to cover it',
    swap: '{{sellAmount}} to {{buyAmount}}',
  },
  links: {
    expense: 'See the shared expense',
    expenseHint: "Who's in, and each person's share",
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
    account_suspended: {
      title: 'Your account was suspended',
      message: "A suspended account can't pay, so you weren't charged.",
    },
    card_frozen: {
      title: 'Your card was frozen',
      message: "A frozen card declines every payment, so you weren't charged.",
    },
    card_inactive: {
      title: "This card wasn't activated",
      message: "A card can't pay until it's activated, so you weren't charged.",
    },
    card_cancelled: {
      title: 'This card was cancelled',
      message:
        'Pay with your current card, and update it wherever you saved it.',
    },
    token_inactive: {
      title: 'That phone wallet was turned off',
      message:
        "Your card was suspended or removed on that device, so you weren't charged.",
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
      message: "Your card's limit stopped this, so you weren't charged.",
    },
    recent_password_reset: {
      title: 'Over your safety limit',
      message:
        "Soon after a password reset, online spending is limited and a new phone wallet can't pay. You weren't charged.",
    },
    dcc_blocked: {
      title: 'They tried to charge you in AUD',
      message: 'Their rate usually costs you more, so we blocked it.',
    },
    incorrect_pin: {
      title: 'The PIN was wrong',
      message:
        "You weren't charged. Try again, or set a new PIN if you've forgotten it. Too many wrong tries will block it.",
    },
    pin_blocked: {
      title: 'Your PIN was blocked',
      message:
        "There were too many wrong tries. Set a new PIN, and contact us if it still doesn't work.",
    },
    incorrect_cvv: {
      title: 'The CVV was wrong',
      message:
        "You weren't charged. Check the 3-digit code in your card's details, then pay again.",
    },
    incorrect_expiry: {
      title: 'The expiry date was wrong',
      message:
        "You weren't charged. Check the date in your card's details, then pay again.",
    },
    card_expired: {
      title: 'This card had expired',
      message: 'Pay with another card, and contact us if you need a new one.',
    },
    suspected_fraud: {
      title: 'This payment looked unusual',
      message:
        "It was stopped to protect your money. If it was you, contact us. If it wasn't, freeze your card first.",
    },
    timeout: {
      title: 'The payment timed out',
      message:
        "It wasn't approved in time, so you weren't charged. Try paying again.",
    },
    other: {
      title: 'The card issuer declined this',
      message:
        "They gave no reason, and you weren't charged. Try again, and contact us if it keeps happening.",
    },
  },
  noPin:
    "You weren't charged. A virtual card has no PIN, so use a physical card where one is needed.",
  retry: {
    checking: 'Checking whether you can pay again…',
    unavailable: "We can't check whether you can pay again right now.",
    approved: "That's sorted. You can pay again now.",
    blockers: {
      insufficient_funds: 'Your balance is too low right now.',
      account_suspended: 'Your account is suspended right now.',
      card_frozen: 'This card is frozen right now.',
      card_inactive: 'Activate this card when it arrives, then pay again.',
      card_cancelled: "This card is cancelled, so it can't pay again.",
      token_inactive:
        "That device can't pay right now. Resume it, or add your card again, in Phone wallets.",
      online_disabled: 'Online payments are off right now.',
      in_store_disabled: 'In-store payments are off right now.',
      atm_disabled: 'Cash withdrawals are off right now.',
      daily_limit_exceeded:
        "It's more than this card has left today. Its limit resets at midnight in Sydney.",
      recent_password_reset:
        "That limit still applies. If this can't wait, contact us.",
      dcc_blocked: 'Pay again in the local currency, or allow AUD once.',
    },
    debt: {
      title: 'Your AUD wallet is {{debt}} below zero',
      message:
        "You can only spend what's left after covering that, so you need {{shortfall}} more.",
    },
    otherWallets:
      "Your wallets cover this together. Turn this on and pay again, and we'll swap what's missing.",
  },
  declineFixes: {
    load: 'Load {{shortfall}}',
    unfreeze: 'Unfreeze card',
    allowDccOnce: 'Allow once',
    changeLimit: 'Change daily limit',
    changePin: 'Change PIN',
    openControls: 'Open card controls',
    openCards: 'See your cards',
    contactSupport: 'Contact us',
  },
} as const;
