export const stepUp = {
  title: "Confirm it's you",
  password: 'Your password',
  passwordRequired: 'Enter your password',
} as const;
