export const personalDetails = {
  title: 'Personal details',
  contactTitle: 'Contact',
  identityTitle: 'From your ID',
  legalName: 'Legal name',
  dob: 'Date of birth',
  identityHelp: 'Name changed or wrong? Contact us',
  sendCode: 'Send code',
  address: {
    label: 'Home address',
    changeTitle: 'Your home address',
    changeMessage: 'Where you usually live in Australia.',
    saved: 'Address saved',
  },
  email: {
    label: 'Email',
    changeTitle: 'Change your email',
    changeMessage:
      "We'll send a code to the new address. Until you enter it, you still sign in with {{currentContact}}.",
    field: 'New email',
    codeTitle: 'Check your email',
    codeMessage:
      "We sent a code to {{recipient}}. It won't arrive if another Curlew account uses that address.",
    confirmed: 'Email changed',
  },
  mobile: {
    label: 'Mobile',
    unconfirmedLabel: 'Mobile · not confirmed',
    changeTitle: 'Change your mobile',
    changeMessage:
      "We'll text a code to the new number. Until you enter it, your number stays {{currentContact}}.",
    field: 'New mobile',
    codeTitle: 'Check your texts',
    codeMessage: 'We sent a code to {{recipient}}.',
    confirmed: 'Mobile confirmed',
  },
  mobileConfirmation: {
    title: 'Confirm your mobile',
    prompt: 'So friends can pay you and split bills',
    message:
      "Friends use your number to send you money and split bills. A code proves it's yours.",
    noTextsTitle: "Can't get texts overseas?",
    noTextsMessage: 'Do this later. Your cards and wallets work without it.',
    submit: 'Text me a code',
  },
} as const;
