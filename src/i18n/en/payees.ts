export const payees = {
  title: 'Payees',
  saved: 'Saved',
  recent: 'Recent',
  appUser: 'Curlew account',
  closed: 'Account closed',
  bankDetails: '{{bsb}} · {{accountNumber}}',
  bankWarning: {
    title: 'Check the numbers',
    message:
      "Banks don't match account names. Money sent to the wrong account may not come back.",
  },
  empty: {
    title: 'No payees yet',
    message: 'Save the people and bank accounts that you pay often.',
  },
  add: {
    title: 'Add payee',
    submit: 'Save payee',
    rename: 'Rename payee',
    keepName: 'Keep the saved name',
    done: 'Payee saved',
    kind: 'Type of payee',
    kinds: { app_user: 'On Curlew', bank: 'Bank account' },
  },
  fields: {
    mobile: 'Mobile number',
    mobileHint: 'The number that they confirmed in Curlew',
    name: 'Account name',
    nameRequired: 'Enter the name on the account',
    bsb: 'BSB',
    bsbInvalid: 'Enter all 6 digits',
    accountNumber: 'Account number',
    accountNumberHint: 'Australian accounts only, paid in AUD',
    accountNumberInvalid: 'Enter 4 to 9 digits',
  },
  remove: {
    button: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    message:
      "Past payments stay in your history. If you pay them again, we'll check that it's you.",
    done: 'Payee removed',
  },
} as const;
