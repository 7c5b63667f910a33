export const help = {
  title: 'Help',
  contact: {
    title: 'Talk to us',
    call: 'Call us',
    email: 'Email us',
  },
  emergency: {
    title: 'In an emergency',
    secureCard: 'Freeze or replace a card',
    secureCardSubtitle: "Lost, stolen, or a payment wasn't you",
    removeDevice: 'Sign out a lost phone',
    removeDeviceSubtitle: 'And change your password',
  },
  search: 'Search help',
  noMatch: {
    title: 'No answer for that',
    message: 'Try other words, or message us below.',
  },
  topicsTitle: 'Quick answers',
  topics: {
    lostCard: {
      question: 'My card is lost or stolen',
      keywords:
        'lose missing robbed theft pickpocket wallet freeze frozen cancel replace damaged broken cards',
      explanation:
        "Freeze it while you look. If it's gone for good, replace it and tell us about any payments that weren't you. Your money stays in your wallets, and your other card keeps working.",
      action: 'Secure my card',
    },
    lostPhone: {
      question: 'What if I lose my phone?',
      keywords:
        'lost stolen robbed mobile device sim emergency code freeze password reset',
      explanation:
        "Enter your emergency code in any browser to freeze every card, suspend every phone wallet and sign out every device.\n\nNo code? Reset your password on another phone, then freeze your cards. You'll need your email and ID number, but not your SIM.",
      action: 'Emergency code',
    },
    fraud: {
      question: "I don't recognise a payment",
      keywords:
        'fraud scam skimmed skimming cloned hacked unknown unauthorised stolen card charges payments transactions dispute report',
      explanation:
        "Some shops bill under another name, so check its place and time first. If it wasn't you, secure your card: we freeze it, you tick every payment that wasn't yours, and we replace the card and open one case.",
      action: 'Secure my card',
    },
    cardAbroad: {
      question: 'Can I get a new card overseas?',
      keywords:
        'replacement delivery hotel abroad courier post address order arrived physical cards',
      explanation:
        "Yes. We can send it to your hotel, and you'll see when it's expected before you order. Your virtual card works while you wait.",
      action: 'Go to my cards',
    },
    atmKeptCard: {
      question: 'An ATM kept my card',
      keywords: 'atms cash machine swallowed ate took stuck retained',
      explanation:
        "Freeze it before you walk away, because a machine that keeps cards may have been tampered with. Don't enter your PIN again or accept a stranger's help. Banks rarely hand back another bank's card, so it's usually quickest to replace it.",
      action: 'Secure my card',
    },
    atmNoCash: {
      question: "An ATM didn't give me my cash",
      keywords:
        'atms machine no money short less dispensed withdrawal charged dispute',
      explanation:
        'Keep the slip and take a photo of the machine. Many ATMs reverse the charge by themselves. If yours stays, open the withdrawal and report the amount you missed out on.',
      action: 'See transactions',
    },
    atmUse: {
      question: 'How do I get cash from an ATM?',
      keywords: 'atms machine withdrawals fees cost limits money',
      explanation:
        "Use your physical card and its PIN at any ATM with the Visa logo. Choose Credit if it asks for an account, and always take the local currency. The ATM's owner may add a fee, which it shows before you confirm.",
      action: 'Fees and limits',
    },
    pin: {
      question: "I forgot my PIN, or it's blocked",
      keywords:
        'pins forgotten wrong incorrect locked unblock change reset card',
      explanation:
        "Choose a new one on the Card tab: select your physical card, then Change PIN. You don't need the old one. After a password reset, PIN changes wait for a while to keep you safe. If the new PIN still doesn't work, message us.",
      action: 'Go to my cards',
    },
    holds: {
      question: 'Why is a payment pending?',
      keywords:
        'holds held hotel car hire rental deposit bond preauthorisation fuel petrol payments money',
      explanation:
        "The merchant is holding that money but hasn't collected it yet. Hotels and car hire can hold extra, sometimes for a few weeks. Whatever they don't collect returns to your wallet by itself.",
      action: 'See transactions',
    },
    holdRelease: {
      question: "I've paid, but the hold is still there",
      keywords:
        'holds held pending hotel car hire rental deposit bond release final bill money',
      explanation:
        "Ask the hotel or hire company to release it. If they won't, open the hold and send us your final bill, and we'll check whether we can release it for you.",
      action: 'See transactions',
    },
    declines: {
      question: 'Why was my card declined?',
      keywords: 'declines rejected refused failed not working blocked payments',
      explanation:
        "Usually the card is frozen, a card control blocked the payment, or your wallets didn't cover it. Open the payment to see the reason and the fix. If it isn't listed, it never reached us, so try another terminal.",
      action: 'See transactions',
    },
    wrongCharge: {
      question: 'I was charged twice or too much',
      keywords:
        'disputes report refunds chargeback overcharged double duplicate wrong amount payments',
      explanation:
        "If one of the two is pending, it's often a hold that will return by itself. Otherwise ask the merchant for a refund, which is quickest. If they won't fix it, open the payment and report it with your receipt.",
      action: 'See transactions',
    },
    dcc: {
      question: 'Pay in AUD or the local currency?',
      keywords: 'dcc conversion exchange rate australian dollars terminal',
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
