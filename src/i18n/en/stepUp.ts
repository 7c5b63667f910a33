export const stepUp = {
  title: "Confirm it's you",
  password: 'Your password',
} as const;
