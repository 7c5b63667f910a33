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
    title: 'Confirm your mobile first',
    message:
      'Your code pays your mobile number, so we need to know that {{mobile}} is yours.',
    action: 'Confirm mobile',
  },
  scan: {
    title: 'Scan to pay',
    instruction: "Point at a friend's Curlew code",
    reassurance: "You'll review the payment before anything is sent.",
    unknownTitle: "That's not a Curlew code",
    unknownMessage: 'Ask them to open Send, then My code, and scan that.',
  },
  denied: {
    title: "Curlew can't use your camera",
    message:
      'Allow it in settings to scan codes. You can still send to a mobile number or show your own code.',
    sendInstead: 'Send to a mobile number',
    retry: 'Try the camera again',
  },
} as const;
