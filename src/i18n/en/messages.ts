export const messages = {
  caseNumber: 'Case {{number}}',
  nextUpdate: 'Update by {{date}}',
  states: {
    open: 'Open',
    awaiting_response: 'Waiting for us',
    closed: 'Closed',
  },
  unread: '{{unreadCount}} new',
  links: {
    cases: 'Your messages',
    newMessage: 'Message us',
    newMessageSubtitle: 'Works on Wi-Fi or a data-only SIM',
  },
  list: {
    title: 'Messages',
    noText: 'Open to see the details',
    emptyTitle: 'No messages yet',
    emptyMessage:
      'Ask us anything. Our replies and any payments you report appear here.',
  },
  newMessage: {
    title: 'New message',
    topicTitle: "What's it about?",
    topics: {
      card: 'My card',
      payment: 'A payment or ATM',
      transfer: 'Loading or sending money',
      identity: 'My identity check',
      account: 'My account',
      other: 'Something else',
    },
    privacyNote: 'Leave out your password, PIN and full card number.',
  },
  thread: {
    intro:
      "We'll tell you here and by email when we reply. We'll never ask for your password, PIN or a code.",
    loadEarlier: 'Show earlier messages',
  },
  bylines: {
    user: 'You · {{time}}',
    operator: 'Curlew support · {{time}}',
    system: 'Automatic update · {{time}}',
  },
  composer: {
    label: 'Message',
    placeholder: 'Write a message',
    attach: 'Attach a file',
    cancelAttach: "Don't attach a file",
    send: 'Send message',
  },
  attachments: {
    open: 'Open {{fileName}}',
    pdf: 'PDF · {{size}}',
  },
} as const;
