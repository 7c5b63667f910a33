export const security = {
  title: 'Security',
  signInTitle: 'Signing in',
  lostPhoneTitle: 'If you lose your phone',
  restriction: {
    pausedTitle: 'Paused until {{time}}',
    cappedTitle: 'Lower limits until {{time}}',
    deliveryTitle: 'Home address only until {{time}}',
    spending:
      "After a password reset, you can load {{cap}} and spend {{cap}} online. Shops and ATMs have no extra limit, but a new phone wallet can't pay yet.",
    load: 'You can load {{cap}} after a password reset.',
    phoneWallet:
      "For your safety, you can't add your card to a wallet or resume a device this soon after a password reset.",
    pinChange:
      "For your safety, your PIN can't be changed this soon after a password reset.",
    delivery:
      'For your safety, we only post cards to your home address this soon after a password reset.',
    contactChange:
      "For your safety, contact details can't be changed this soon after a password reset.",
    emergencyCode:
      "For your safety, your code can't be replaced this soon after a password reset. It still works.",
    closure:
      "For your safety, your account can't be closed this soon after a password reset.",
  },
  password: {
    title: 'Change password',
    message:
      "You'll stay signed in here, and we'll sign out your other devices.",
    current: 'Current password',
    new: 'New password',
    changed: 'Password changed',
  },
  devices: {
    title: 'Your devices',
    current: 'This phone',
    lastActive: 'Last active {{time}}',
    signedOut: 'Signed out · added {{date}}',
    note: "Don't recognise one? Remove it, then change your password.",
    remove: 'Remove {{name}}',
    confirmTitle: 'Remove {{name}}?',
    confirmMessage:
      "It's signed out straight away, and we suspend any phone wallet that could be on it. Signing in on it again takes your password and a code.",
    confirmCurrentMessage:
      "This is the phone you're using, so you'll be signed out, and we suspend any phone wallet that could be on it. Signing in again takes your password and a code.",
    confirm: 'Remove device',
    removed: 'Device removed',
  },
  emergencyCode: {
    title: 'Emergency code',
    subtitle: 'Freeze from any browser',
    states: {
      not_issued: 'Set up',
      unconfirmed: 'Check',
      active: 'Ready',
      used: 'Used',
    },
    introTitle: 'No phone? No panic',
    introMessage: 'One code freezes your cards from anywhere.',
    steps: {
      keep: {
        title: 'Keep it off this phone',
        subtitle: 'On paper, or with a travel companion',
      },
      enter: {
        title: 'Enter it in any browser',
        subtitle: 'Cards freeze and devices are signed out',
      },
      scope: {
        title: 'It can do nothing else',
        subtitle: "It can't show your account or move money",
      },
    },
    activeTitle: 'Your code is ready',
    activeMessage: 'Created on {{date}}. Use it at {{pageUrl}}',
    unconfirmedTitle: 'You may not have a working code',
    unconfirmedMessage:
      "A new code stops the old one working. If you didn't see yours, create it again.",
    usedTitle: 'Your last code was used',
    usedMessage:
      'It froze your cards on {{date}}. Each code works once, so create a new one.',
    create: 'Create my code',
    replace: 'Replace my code',
    replaceTitle: 'Replace your code?',
    replaceMessage: 'The one you printed or shared will stop working.',
    replaceConfirm: 'Replace code',
    issued: {
      title: 'Save this code now',
      message:
        "We can't show it again. Put it on paper or send it to someone you trust.",
      pageLabel: 'Enter it at',
      share: 'Share',
      saved: "I've saved it",
      sharedText:
        "Curlew emergency code for {{name}}\n\n{{code}}\n\nIf my phone is lost or stolen, enter this code at {{pageUrl}} to freeze my cards and sign out my devices. It can't show my account or move money.",
    },
  },
} as const;
