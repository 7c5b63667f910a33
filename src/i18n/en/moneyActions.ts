export const moneyActions = {
  checking: {
    button: 'Checking',
    title: "We're checking whether this went through",
    message:
      "You won't be charged twice. If you leave, the result will show on Home.",
  },
  cancelled: {
    button: 'Try again',
    title: "This didn't go through",
    message: "We cancelled it, so no money has moved. It's safe to try again.",
  },
  unresolved: {
    checking: "We're checking whether this went through.",
    succeeded: 'This went through.',
    rejected: "This didn't go through. {{reason}}",
    cancelled:
      "This didn't go through. We cancelled it, so no money has moved.",
  },
} as const;
