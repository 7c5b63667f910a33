export const notifications = {
  inbox: {
    title: 'Inbox',
    buttonWithUnread: 'Inbox, with unread items',
    openPreferences: 'Notification settings',
    latest: 'Latest',
    markAllRead: 'Mark all read',
    unreadItem: 'Unread: {{title}}. {{body}} {{time}}',
    readItem: '{{title}}. {{body}} {{time}}',
    empty: {
      title: 'Nothing here yet',
      message: 'Payments, requests and security alerts arrive here.',
    },
  },
  prompt: {
    title: 'Turn on notifications',
    message: 'Know when your card is used',
  },
  preferences: {
    title: 'Notifications',
    alwaysOn: 'Always on',
    mutedNote: 'What you turn off still goes to your inbox.',
    fallbackNote:
      "If we can't reach the app, we text and email you about approvals and security alerts.",
    denied: {
      title: 'Notifications are turned off',
      message: "You'll still see them in your inbox, and while Curlew is open.",
    },
    androidDelay:
      'While Curlew is closed, notifications can take 15 minutes or more to reach this phone.',
  },
  categories: {
    purchases: {
      title: 'Card payments',
      description: 'Purchases, declines, refunds',
    },
    payments: {
      title: 'Money in and out',
      description: 'Transfers and loads',
    },
    splits: { title: 'Split bills', description: 'Requests and paid shares' },
    cashback: {
      title: 'Cash back',
      description: 'When it reaches your wallet',
    },
    rates: {
      title: 'Target rates',
      description: 'When a rate hits your target',
    },
    account: {
      title: 'Your account',
      description: 'Support, cards, student ID',
    },
    security: { title: 'Security', description: 'Sign-ins and approvals' },
  },
} as const;
