export const priceCheck = {
  title: 'Price check',
  price: 'Local price',
  enterPrice: 'Type a price to see it in AUD',
  audValue: '{{price}} is about',
  referenceTitle: 'At a glance',
  noRate: 'We have no rate for {{currency}}. Choose another currency.',
  payingWallet: 'Your {{currency}} wallet pays',
  remainingBalance: 'Leaves {{amount}}',
  fundingSwaps: 'After we swap in {{amount}} from {{currencies}}',
  declined: {
    title: "You're {{amount}} short",
    message: 'It would be declined',
    debt: 'Your AUD wallet is {{amount}} below zero',
    action: 'Load',
  },
  noCard: {
    title: 'No active card',
    message: 'You need one to pay this',
    action: 'See cards',
  },
  cards: {
    change: 'Change',
    remainder: '{{amount}} left today',
    dailyLimit: '{{amount}} a day',
    frozen: {
      virtual: 'Virtual card is frozen',
      physical: 'Physical card is frozen',
      message: 'That card would be declined',
      action: 'Unfreeze',
    },
    inStoreOff: {
      title: 'In store is off',
      virtual: 'Virtual card would be declined',
      physical: 'Physical card would be declined',
    },
    overLimit: {
      title: 'Over your daily limit',
      virtual: 'Virtual card · {{allowance}}',
      physical: 'Physical card · {{allowance}}',
    },
    withinLimit: {
      virtual: "This fits your virtual card's limit",
      physical: "This fits your physical card's limit",
    },
  },
  otherWalletsOff: {
    virtual:
      'Your wallets cover this together. To pay with your virtual card, turn on “Use my other wallets”.',
    physical:
      'Your wallets cover this together. To pay with your physical card, turn on “Use my other wallets”.',
    action: 'Open card controls',
  },
  cashback: {
    title: '{{amount}} cash back',
    message: 'On {{categories}}',
  },
  disclaimer:
    'No fee, though the rate may move a little. If the terminal asks, choose {{currency}}, not AUD.',
} as const;
