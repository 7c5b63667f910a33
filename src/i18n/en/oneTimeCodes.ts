export const oneTimeCodes = {
  label: '6-digit code',
  incomplete: 'Enter all 6 digits',
  resend: 'Send a new code',
  resendCountdown: 'You can get a new code in {{seconds}} s',
  resent: 'New code sent',
} as const;
