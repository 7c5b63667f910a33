export const onboarding = {
  welcome: {
    title: 'Spend like a local, wherever you land',
    benefits: {
      currencies: 'Hold 21 currencies, spend in 150',
      cashback: '2% back on food, stays and rides',
      fees: 'Free loads and no hidden fees',
    },
    createAccount: 'Create account',
    signIn: 'Sign in',
  },
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  credentials: {
    title: 'Create your account',
    message:
      'It takes under five minutes. Have your passport or driver licence handy.',
    mobile: 'Mobile number',
  },
  code: {
    title: 'Check your email',
    message: 'Enter the 6-digit code we sent to {{email}}.',
    help: "No code? Check your junk folder. An email that already has a Curlew account won't get one.",
    signIn: 'Sign in instead',
  },
  details: {
    title: 'About you',
    message:
      'Use the details shown on your ID, and your home address in Australia.',
    legalName: 'Legal name',
    legalNameRequired: 'Enter your name as shown on your ID',
    dob: 'Date of birth',
    dobRequired: 'Choose your date of birth',
  },
  exit: {
    title: 'Finish later?',
    message:
      'Your email is confirmed. Sign in any time to carry on from this step.',
    cancel: 'Keep going',
  },
  document: {
    title: 'Verify your identity',
    message:
      'The law asks us to check who you are. We keep your ID number encrypted.',
    type: 'Type of ID',
    passport: 'Passport',
    licence: 'Driver licence',
    passportNumber: 'Passport number',
    passportNumberHint: 'At the top of the photo page',
    licenceState: 'State of issue',
    licenceNumber: 'Licence number',
    numberRequired: 'Enter the number shown on your ID',
    cardNumber: 'Card number',
    cardNumberHint: 'A second number, on the front or back of your licence',
    cardNumberRequired: 'Enter the card number on your licence',
    expectedDetails: 'Your ID should show',
    born: 'Born {{dob}}',
    submit: 'Verify and get my card',
  },
  verification: {
    pending: {
      title: 'Verification pending',
      message: 'This usually takes less than a minute.',
    },
    delayed: {
      title: "We're still checking",
      message:
        "This is taking longer than usual. You can close the app, and we'll email {{email}} with the result.",
    },
    inReview: {
      title: 'Your ID is in review',
      message:
        "This can take a few days. You can close the app, and we'll email {{email}} with the result.",
    },
    correctable: {
      title: "We couldn't verify your identity",
      message_one:
        'It can be as small as a typo. You can correct your details once more.',
      message_other:
        'It can be as small as a typo. You can correct your details up to {{count}} times.',
    },
    rejected: {
      title: "We couldn't verify your identity",
      message:
        "You've used all your tries. Message us and we'll sort it out with you.",
    },
    duplicate: {
      title: 'This ID already has a Curlew account',
      message:
        "If it's yours, sign out and sign in to that one. If it isn't, or you can't get into it, message us.",
    },
    steps: {
      received: 'Details received',
      checking: 'Checking your ID',
      card: 'Next, your virtual card',
    },
    correctDetails: 'Correct my details',
    closeAccount: 'Close this account',
    contactSupport: 'Contact support',
  },
  cardReady: 'Card ready',
} as const;
