export const fundingCards = {
  title: 'Saved debit cards',
  usage:
    'We only charge a card when you load money or use auto top-up. Loads are always free.',
  unavailable: "Can't show your cards",
  pickerTitle: 'Load from',
  choose: 'Choose a card',
  allDeclined_one: 'Yours was declined last time',
  allDeclined_other: 'Yours were declined last time',
  declinedCard: '{{maskedNumber}} · Declined',
  add: 'Add a debit card',
  added: 'Card added',
  acceptedBrands: 'Visa or Mastercard',
  brands: { visa: 'Visa debit', mastercard: 'Mastercard debit' },
  empty: {
    title: 'No debit cards yet',
    message: 'Add one to load money for free.',
  },
  form: {
    number: 'Card number',
    numberIncomplete: 'Enter the whole card number',
    expiry: 'Expiry',
    expiryPlaceholder: 'MM/YY',
    expiryIncomplete: 'Enter it as MM/YY',
    cvv: 'Security code',
    cvvPlaceholder: '3 digits',
    cvvIncomplete: 'Enter all 3 digits',
    privacy: 'Curlew keeps only the last 4 digits.',
    submit: 'Save card',
  },
  removal: {
    button: 'Remove {{brandName}} ending in {{last4}}',
    title: 'Remove this card?',
    message:
      '{{card}} will no longer be saved for loads, and any auto top-up from it will stop. You can add it again at any time.',
    confirm: 'Remove card',
    done: 'Card removed',
  },
} as const;
