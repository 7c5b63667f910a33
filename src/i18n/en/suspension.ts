export const suspension = {
  title: 'Your account is suspended',
  message:
    "For now you can't use your cards or move money. Your balances stay in your wallets.",
  action: 'Message us',
} as const;
