export const paymentCodes = {
  myCode: {
    title: 'My code',
    label: 'Your payment code',
    anyAmount: 'Scan with Curlew to pay me',
    fixedAmount: 'Scan to pay me {{amount}}',
    amount: 'Amount (optional)',
    copy: 'Copy link',
  },
  unconfirmed: {
    title: 'Get paid by code',
    message:
      'Your code pays your mobile number. First, confirm that {{mobile}} is yours.',
    action: 'Confirm mobile',
  },
  scan: {
    title: 'Scan to pay',
    instruction: "Point at a friend's Curlew code",
    reassurance: "You'll review it before you pay.",
    unknownTitle: "That's not a Curlew code",
    unknownMessage: 'Ask them to open My code in Curlew.',
  },
  denied: {
    title: "Curlew can't use your camera",
    message: 'You can still send to a mobile number or show your own code.',
    sendInstead: 'Send to a mobile number',
    retry: 'Try the camera again',
  },
} as const;
