export const signIn = {
  title: 'Welcome back',
  message: 'Sign in to your wallets and cards.',
  submit: 'Sign in',
  email: 'Email',
  password: 'Password',
  accountLoadFailed: "We couldn't load your account",
  biometrics: {
    submit: 'Sign in with {{name}}',
    prompt: 'Sign in to Curlew',
    notVerified: 'Try again or use your password.',
  },
  code: {
    title: "Confirm it's you",
    sentTo: {
      email: 'This phone is new to us, so we sent a code to {{email}}.',
      emailAndMobile:
        'This phone is new to us, so we sent a code to {{email}} and your mobile.',
    },
    fallbackMessage:
      'If that password was right, a code is on its way to {{email}}.',
    fallbackHelp:
      "There have been a lot of sign-in attempts with this email or network, so we can't say whether the password was right. No code? Go back and check it, or reset it.",
    help: 'No texts while overseas? The code in the email is the same one.',
  },
  forgotPassword: {
    open: 'Forgot your password?',
    title: 'Reset your password',
    message:
      "We'll email you a code, so you don't need your SIM. Have the ID you signed up with handy.",
    consequences:
      "A reset signs you out on every device. For the next 24 hours you can't pay someone new or change your PIN or contact details, and loads and online spending are limited.",
    submit: 'Email me a code',
  },
  reset: {
    title: 'Check your email',
    message: 'If {{email}} has an account, a 6-digit code is on its way.',
    fallbackMessage:
      'If {{email}} has an account, use the 6-digit code in our latest email.',
    fallbackHelp:
      "There have been a lot of requests, so it may have arrived a few minutes ago. If it doesn't work, go back and ask again.",
    newPassword: 'New password',
    documentNumber: 'Passport or licence number',
    documentNumberHint: 'From the ID you signed up with',
    submit: 'Reset password',
    done: 'Password reset. Sign in with your new one.',
  },
  help: {
    noDocumentNumber: {
      title: "Don't have your ID number?",
      message:
        "Contact us to confirm it's you another way, and we'll email you a number to use instead. Never gave us an ID? Leave it empty.",
    },
    noEmailAccess: {
      title: "Can't get into your email?",
      message:
        "The code only goes to your email, so try your email provider's recovery steps first. If you're still stuck or your card is at risk, contact us.",
    },
  },
} as const;
