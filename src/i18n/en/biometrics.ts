export const biometrics = {
  names: {
    faceId: 'Face ID',
    touchId: 'Touch ID',
    biometrics: 'biometrics',
  },
  enrolment: {
    title: 'Use {{name}}',
    subtitle: 'Sign in and confirm payments without your password',
  },
  appLock: {
    title: 'App lock',
    subtitle: 'Ask for {{name}} when you open Curlew',
    usesPassword: 'Asks for your password until you turn on {{name}}',
    needsEnrolment: 'Turn on {{name}} first',
  },
  invalidated: {
    title: "Your phone's security settings changed",
    message:
      "This happens when a face or fingerprint is added or removed, so we've turned off {{name}}. If that wasn't you, check your phone's settings before you turn it back on.",
  },
  outdated: {
    title: 'Set up {{name}} again',
    message:
      'Curlew can now tell if someone adds a face or fingerprint to your phone. You need your password until {{name}} is back on.',
  },
  renew: 'Turn {{name}} back on',
  unavailable: {
    title: 'Face or fingerprint',
    subtitle:
      "Set one up in your phone's settings to sign in faster and lock the app. Until then, we'll ask for your password.",
  },
} as const;
