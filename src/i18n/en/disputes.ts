import { transactionDetail } from './transactionDetail';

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
  amount: {
    label: 'Amount to get back ({{currency}})',
    all: 'All {{amount}}',
    hint: 'Leave it empty to report the whole payment.',
    overchargeHint: 'Only the part you were overcharged.',
    overchargeRequired: 'Enter how much you were overcharged',
    tooLarge: 'Enter {{amount}} or less',
  },
  evidence: 'Evidence',
  evidenceHint:
    'A receipt, a booking or your messages with them. You can add more later.',
  submit: 'Send report',
  nextSteps: {
    title: 'What happens next',
    message:
      "You'll get a case number and a date for our next update. What we uphold goes back to the wallet that paid.",
    pendingMessage:
      'This payment is still on hold, so the merchant may release it. If they take the money, your report covers it.',
  },
  secureCard: {
    title: 'Someone else may have your card',
    message:
      "Freeze it, report every payment that wasn't yours and get a new card.",
    action: 'Secure your card',
  },
  holdRelease: {
    title: 'Release a hold',
    bill: 'Final bill',
    billHint:
      "It should name the merchant and show that there's nothing left to pay.",
    billRequired: 'Add your final bill',
    submit: 'Send bill',
    nextSteps: {
      title: 'What happens next',
      message:
        'We check your bill, then release the hold so you can spend the money. The merchant can still charge you later for anything you owe.',
    },
  },
  detailTitle: 'Your report',
  openMessages: 'Messages and evidence',
  listUnavailable: "Can't show your reported payments",
  laterChanges:
    'If they charge more for this payment, your report covers that too. Anything they give back comes off it.',
  evidenceRequired: {
    title: 'The card network needs more evidence',
    message: "Send us any receipts, photos or messages you haven't sent yet.",
  },
  rows: {
    number: 'Case number',
    reason: 'Reason',
    chargedAmount: 'In dispute now',
    heldAmount: 'Still on hold',
    creditedAmount: 'Credited to you',
  },
  status: {
    open: {
      title: "We're looking into this",
      message: 'You reported it on {{date}}.',
    },
    upheld: {
      title: 'We upheld your report',
      message: 'We credited you {{amount}}.',
    },
    released: {
      title: 'The hold was released',
      message: 'You sent your bill on {{date}}.',
    },
    repaid: {
      title: 'You got your money back',
      message: 'You reported it on {{date}}.',
    },
    rejected: {
      title: "We couldn't uphold your report",
      message: 'You reported it on {{date}}.',
    },
    nextUpdate: "We'll update you by {{date}}.",
    openReport: 'See your report',
  },
  timeline: {
    steps: {
      ...transactionDetail.timeline.steps,
      reported: 'You reported it',
      filed: 'Sent to the card network',
      evidence_required: 'More evidence requested',
      won: 'The network agreed with you',
      lost: 'The network sided with the merchant',
      upheld: 'Resolved in your favour',
      rejected: 'Not upheld',
    },
    nextUpdate: 'Our next update',
    nextUpdateDate: 'By {{date}}',
  },
} as const;
