export const disputes = {
  title: 'Report a problem',
  reasonTitle: 'What went wrong?',
  reasonRequired: 'Choose what went wrong',
  reasons: {
    unrecognized: "I didn't make this payment",
    duplicate_charge: 'I was charged twice',
    wrong_amount: 'The amount is wrong',
    not_received: "I didn't get what I paid for",
    not_as_described: "It wasn't as described",
    refund_missing: "My refund hasn't arrived",
    cash_not_dispensed: "The ATM didn't give me the cash",
    hold_not_released: "A hold hasn't been released",
    other: 'Something else',
  },
  note: 'What happened?',
  noteHint: 'Dates, amounts and what the merchant said all help.',
  noteRequired: 'Tell us what happened',
  submit: 'Send report',
  submitted: 'Report sent',
  nextSteps: {
    title: 'What happens next',
    message:
      "We'll look into it and tell you the outcome. If we uphold your report, the money goes back to the wallet that paid.",
  },
  freeze: {
    title: 'Someone else may have your card',
    message: 'Freeze it to stop more payments. You can unfreeze it any time.',
    action: 'Freeze card',
  },
  status: {
    open: {
      title: "We're looking into this",
      message:
        "On {{date}} you told us: “{{reason}}”. We'll let you know the outcome.",
    },
    upheld: {
      title: 'We upheld your report',
      message: 'The money is back in your wallet. {{resolutionNote}}',
    },
    rejected: {
      title: "We couldn't uphold your report",
      message: '{{resolutionNote}}',
    },
  },
  unavailable: {
    action: 'Get help',
    pending: {
      title: "This payment hasn't settled yet",
      message:
        "You can report it once the merchant takes the final amount. If it wasn't you, freeze your card and talk to us now.",
    },
    reported: {
      title: "You've already reported this",
      message: 'Talk to us if you have more to add or a question about it.',
    },
  },
} as const;
