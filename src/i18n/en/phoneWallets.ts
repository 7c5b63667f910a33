export const phoneWallets = {
  title: 'Phone wallets',
  subtitle: 'Tap to pay with a phone or watch',
  deviceCount_one: 'On {{count}} device',
  deviceCount_other: 'On {{count}} devices',
  names: {
    apple: 'Apple Wallet',
    google: 'Google Wallet',
    other: 'Other wallet',
  },
  add: {
    label: 'Add to {{wallet}}',
    inProgress: 'Adding your card…',
    added: 'Added to {{wallet}}',
    pendingTitle: 'Nearly there',
    pendingMessage: 'Open {{wallet}} to finish setting up this card.',
    absent: "Your card isn't in {{wallet}} on this phone yet.",
    failed: "{{wallet}} couldn't add your card. Try again shortly.",
    typeInstead: 'Type it in instead',
    frozenTitle: 'This card is frozen',
    frozenMessage:
      "No device can pay with it, and it can't be added to a wallet, until you unfreeze it.",
    unfreeze: 'Unfreeze',
  },
  guide: {
    detailsTitle: 'Show your card details',
    detailsSubtitle: 'Tap the card above, then tap a detail to copy it',
    openTitle: 'Open {{wallet}}',
    openSubtitles: {
      apple: 'Tap +, choose a debit or credit card, then enter it manually',
      google:
        'Tap Add to Wallet, choose a payment card, then enter it manually',
    },
    codeTitle: 'Enter the code we send you',
    codeSubtitle: "It comes by text or email. Don't share it with anyone",
    addedTitle: 'Ready to tap and pay',
    addedMessage:
      "Your card is in {{wallet}}. Hold your phone near the reader, and choose the local currency if you're asked.",
    done: 'Done',
  },
  devices: {
    title: 'Devices',
    emptyTitle: 'No devices yet',
    emptyMessage: 'Phones and watches that have this card appear here.',
    unnamed: { phone: 'Phone', watch: 'Watch', other: 'Device' },
    subtitle: '{{wallet}} · {{date}}',
    note: "Don't recognise one? Remove it, then secure your card.",
    statuses: {
      active: 'Active',
      suspended: 'Suspended',
      resuming: 'Resuming',
      blocked: 'Blocked',
      deleted: 'Removed',
    },
    explanations: {
      active: "Suspend it if you've misplaced it. You can resume it later.",
      suspended: "It can't pay with this card until you resume it.",
      resuming:
        "We've asked the wallet to resume it. It can pay again once it shows as active.",
      blocked:
        "The wallet or the card network has stopped it, as happens when a device is marked as lost. If you've found it and it still can't pay, remove it and add the card again.",
      deleted: "It can't pay with this card.",
    },
    suspend: 'Suspend',
    suspended: 'Device suspended',
    resume: 'Resume',
    resumeTitle: 'Resume {{name}}',
    resumed: 'Resuming this device',
    remove: 'Remove',
    removeTitle: 'Remove from {{name}}?',
    removeMessage:
      "It stops paying straight away. To use it again, you'll need to add the card again.",
    removeConfirm: 'Remove card',
    removed: 'Card removed from the device',
  },
} as const;
