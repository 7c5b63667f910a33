export const paymentApprovals = {
  title: 'Is this you?',
  merchant: 'Merchant',
  descriptor: 'Billed as',
  amount: 'Amount',
  worth: 'Worth',
  card: 'Card',
  timeLeft: 'Time left to approve',
  cardCheck: 'Checking your card, no charge now',
  scamWarning:
    "Only approve a payment that you started. We'll never call or text to ask you to.",
  approve: 'Approve',
  reject: 'Reject',
  stepUpTitle: 'Approve {{amount}} at {{merchant}}',
  waiting: {
    title: 'A payment needs your approval',
    message: '{{amount}} at {{merchant}}',
    action: 'Review payment',
  },
  warnings: {
    message: 'Even an approved payment is declined.',
    card_frozen: { title: 'This card is frozen', action: 'Unfreeze card' },
    online_disabled: {
      title: 'Online payments are off',
      action: 'Open card controls',
    },
    daily_limit_exceeded: {
      title: "This is over your card's daily limit",
      action: 'Change daily limit',
    },
    restrictionTitle: 'This is over your limit after a password reset',
    otherTitle: "This card can't pay this right now",
  },
  secureCard: {
    title: "Wasn't you?",
    message: 'Someone may have your card details.',
    action: 'Freeze or replace card',
  },
  results: {
    sending: {
      title: 'Sending your approval',
      message:
        "Keep the checkout open. We'll tell you if it doesn't get through.",
    },
    delivered: {
      title: 'Payment approved',
      message: 'Go back to the checkout to finish.',
    },
    failed: {
      title: "Your approval didn't get through",
      message:
        "The card network didn't confirm it in time. If the checkout failed, pay again.",
    },
    unconfirmed: {
      title: "We can't tell if your approval got through",
      message: 'Check with the merchant before you pay again.',
    },
    rejected: {
      title: 'Payment rejected',
      message: "We've stopped it. Nothing was paid.",
    },
    expired: {
      title: 'Request expired',
      message: 'Go back to the checkout to try again.',
    },
  },
} as const;
