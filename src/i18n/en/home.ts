export const home = {
  greeting: 'Hi, {{name}}',
  totalBalance: 'Total balance · indicative',
  openProfile: 'Open profile',
  scanCode: 'Scan to pay',
  actions: { load: 'Load', swap: 'Swap', send: 'Send', split: 'Split' },
} as const;
