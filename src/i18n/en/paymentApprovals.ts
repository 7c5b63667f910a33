export const paymentApprovals = {
  title: 'Is this you?',
  merchant: 'Merchant',
  amount: 'Amount',
  worth: 'Worth',
  card: 'Card',
  timeLeft: 'Time left to approve',
  cardCheck: 'Checking your card, no charge now',
  scamWarning:
    "Only approve a payment that you started. We'll never call or text to ask you to.",
  approve: 'Approve',
  reject: 'Reject',
  frozenCard: {
    title: 'This card is frozen',
    message: 'Even an approved payment is declined.',
    action: 'Unfreeze card',
  },
  secureCard: {
    title: "Wasn't you?",
    message: 'Someone may have your card details.',
    action: 'Freeze or replace card',
  },
  results: {
    approved: {
      title: 'Payment approved',
      message: 'Go back to the checkout to finish.',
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
