export const help = {
  title: 'Help',
  contact: {
    title: 'Talk to us',
    call: 'Call us',
    email: 'Email us',
  },
  topicsTitle: 'Quick answers',
  topics: {
    lostPhone: {
      question: 'What if I lose my phone?',
      explanation:
        "Enter your emergency code in any browser to freeze every card and sign out every device.\n\nNo code? Reset your password on another phone, then freeze your cards. You'll need your email and ID number, but not your SIM.",
      action: 'Emergency code',
    },
    lostCard: {
      question: 'My card is lost or stolen',
      explanation:
        "Freeze it while you look. If it's gone for good, cancel and replace it: a new virtual card is ready straight away, and your money stays in your wallets.",
      action: 'Go to my cards',
    },
    holds: {
      question: 'Why is a payment pending?',
      explanation:
        "The merchant is holding that money but hasn't collected it yet. Hotels and car hire can hold extra, sometimes for a few weeks. Whatever they don't collect returns to your wallet by itself.",
      action: 'See transactions',
    },
    declines: {
      question: 'Why was my card declined?',
      explanation:
        "Usually the card is frozen, a card control blocked the payment, or your wallets didn't cover it. Open the payment to see the reason and the fix. If it isn't listed, it never reached us, so try another terminal.",
      action: 'See transactions',
    },
    dcc: {
      question: 'Pay in AUD or the local currency?',
      explanation:
        'Choose the local currency. When a terminal or ATM overseas offers Australian dollars, it uses its own rate, which is usually worse. Card controls can block those charges for you.',
      action: 'Go to my cards',
    },
  },
  pricing: {
    title: 'Fees and limits',
    headline: 'No hidden fees',
    summary: "If it's not here, we don't charge it.",
    feesTitle: 'Fees',
    free: 'Free',
    fees: {
      accountAUD: 'Your account',
      loadAUD: 'Loading money',
      swapAUD: 'Swapping currencies',
      sendAUD: 'Sending money',
      foreignPurchaseAUD: 'Paying overseas',
      atmWithdrawalAUD: 'ATM withdrawals',
      physicalCardAUD: 'Physical card',
      accountClosureAUD: 'Closing your account',
    },
    feesNote:
      "An ATM's owner may add their own fee. Overseas payments from your AUD wallet use Visa's rate.",
    limitsTitle: 'Limits',
    limits: {
      minLoadAUD: 'Smallest load',
      maxLoadAUD: 'Largest load',
      dailyLoadCapAUD: 'Loads each day',
      dailySendCapAUD: 'Sends each day',
      dailySwapCapAUD: 'Swaps each day',
    },
    participantLimit: 'People in a split',
    quoteLifetime: 'Swap rate held for',
    seconds: '{{seconds}} seconds',
    limitsNote:
      "Daily limits reset at midnight in Sydney. Paying your share of a split counts as a send. Swaps that cover a card payment don't count.",
  },
} as const;
