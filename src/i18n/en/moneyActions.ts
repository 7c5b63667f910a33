export const moneyActions = {
  checking: {
    button: 'Checking',
    title: "We're checking whether this went through",
    message:
      "You won't be charged twice. If you leave, the result will show on Home.",
  },
  notReceived: {
    button: 'Try again',
    title: "This hasn't reached us",
    message: "No money has moved so far. It's safe to try again.",
  },
  unresolved: {
    checking: "We're checking whether this went through.",
    succeeded: 'This went through.',
    rejected: "This didn't go through. {{reason}}",
    notReceived: "This hasn't reached us, so no money has moved.",
  },
} as const;
