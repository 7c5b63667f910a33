export const appLock = {
  title: 'Curlew is locked',
  message: 'Unlock it to pick up where you left off.',
  unavailableMessage:
    "Your phone can't check your face or fingerprint right now. You can still sign in with your password.",
  prompt: 'Unlock Curlew',
  unlock: 'Unlock with {{name}}',
  usePassword: 'Sign out and use password',
  password: {
    message: 'Enter your password. You can turn {{name}} back on in Security.',
    label: 'Your password',
    submit: 'Unlock',
    signOut: 'Sign out',
  },
} as const;
