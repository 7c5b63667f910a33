export const profile = {
  title: 'Profile',
  cardPrograms: {
    standard: 'Standard',
    student: 'Student',
    youth: 'Youth',
  },
  sections: {
    account: 'Account',
    money: 'Money and travel',
    support: 'Support',
    leaving: 'Leaving',
  },
  links: {
    PersonalDetails: 'Personal details',
    Security: 'Security',
    Appearance: 'Appearance',
    NotificationPreferences: 'Notifications',
    CardProgram: 'Card type',
    AutoTopUp: 'Auto top-up',
    FundingCards: 'Saved debit cards',
    Splits: 'Splits',
    Trips: 'Trips',
    RateTargets: 'Target rates',
    Statements: 'Statements',
    ExpenseExport: 'Export expenses',
    Pricing: 'Fees and limits',
    Help: 'Help',
    SupportCases: 'Messages',
  },
  signOut: {
    title: 'Sign out',
    confirmTitle: 'Sign out of this phone?',
    confirmMessage:
      "Your cards keep working. You'll need a connection to sign in again.",
    unsentReceipts_one:
      "A receipt on this phone hasn't been uploaded. Signing out deletes it.",
    unsentReceipts_other:
      "{{count}} receipts on this phone haven't been uploaded. Signing out deletes them.",
    unsentExpenses_one:
      "An expense on this phone hasn't been sent. Signing out deletes it.",
    unsentExpenses_other:
      "{{count}} expenses on this phone haven't been sent. Signing out deletes them.",
  },
  appearances: {
    dark: {
      title: 'Dark',
      description: 'Easy on the eyes at night and on the plane.',
    },
    light: {
      title: 'Light',
      description: 'Easier to read in bright sunlight.',
    },
    system: {
      title: 'Match phone',
      description:
        'Changes whenever your phone switches between dark and light.',
    },
  },
  closeAccount: 'Close account',
  version: 'Curlew {{version}}',
} as const;
