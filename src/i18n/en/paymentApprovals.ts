export const paymentApprovals = {
  title: 'Is this you?',
  merchant: 'Merchant',
  amount: 'Amount',
  worth: 'Worth',
  card: 'Card',
  timeLeft: 'Time left to approve',
  cardCheck: 'Checking your card, no charge now',
  scamWarning:
    'Only approve an online payment that you started. Curlew will never call or text to ask you to approve one.',
  approve: 'Approve',
  reject: 'Reject',
  frozenCard: {
    title: 'This card is frozen',
    message: 'The payment will be declined even if you approve it.',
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
      message: "We've stopped it, and no money has left your wallets.",
    },
    expired: {
      title: 'Request expired',
      message: 'Nothing was paid. To try again, go back to the checkout.',
    },
  },
} as const;
