export const autoTopUp = {
  title: 'Auto top-up',
  shortTitle: 'Auto',
  intro: {
    title: "Don't get caught short",
    message:
      "We'll add money from your debit card whenever your AUD runs low, and tell you each time. It's free.",
  },
  on: 'Auto top-up is on',
  paused: 'Auto top-up is paused',
  terms: 'Add {{amount}} when AUD falls below {{threshold}}',
  pending:
    "We're waiting to hear from your bank about a top-up. We won't start another until then.",
  capped: 'No more top-ups for now',
  rows: {
    threshold: 'When AUD falls below',
    amount: 'Add',
    card: 'From',
    dailyMax: 'Daily maximum',
    totalToday: 'Used today',
    consentedAt: 'You agreed',
  },
  triggers:
    'Card payments, swaps and payments to people on Curlew can start a top-up. Withdrawals and bank transfers never do.',
  setUp: 'Set up auto top-up',
  change: 'Change',
  resume: 'Review and resume',
  turnOff: {
    button: 'Turn off',
    title: 'Turn off auto top-up?',
    message: "We won't charge your card unless you load money yourself.",
    pendingMessage:
      "The top-up that has already started may still go through. We won't start another.",
    confirm: 'Turn it off',
  },
  form: {
    threshold: 'When AUD falls below ($)',
    amount: 'Add ($)',
    dailyMax: 'Daily maximum ($)',
    dailyMaxHint: 'A day ends at midnight, Sydney time.',
    alreadyLow:
      "You have {{balance}} now, so we'll add {{amount}} as soon as your limits allow.",
    consent:
      "You agree that Curlew can charge {{amount}} to {{card}} each time your AUD balance falls below {{threshold}}, up to {{dailyMax}} a day, until you turn this off. There's no fee.",
    turnOn: 'Agree and turn on',
    save: 'Agree and save',
    resume: 'Agree and resume',
    stepUpTitle: 'Confirm auto top-up',
    done: 'Auto top-up saved',
  },
  alert: {
    section: 'Or just get a heads-up',
    title: 'Low balance alert',
    subtitle: 'Know when your AUD runs low',
    threshold: 'Below {{threshold}}',
    field: 'Alert me when AUD falls below ($)',
    hint: 'You get one alert each time your balance drops past it.',
    submit: 'Save alert',
  },
  summary: {
    off: 'Add money when AUD runs low',
    alertOnly: 'Off. Alert below {{threshold}}',
    on: '{{amount}} when below {{threshold}}',
    paused: 'Paused. Review and resume',
  },
} as const;
