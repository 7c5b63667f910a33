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
  unavailable: {
    title: 'Face or fingerprint',
    subtitle:
      "Set one up in your phone's settings to sign in faster and lock the app. Until then, we'll ask for your password.",
  },
} as const;
