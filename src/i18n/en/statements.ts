export const statements = {
  title: 'Statements',
  periods: {
    month: { label: 'By month', pickerTitle: 'Choose a month' },
    tripId: { label: 'By trip', pickerTitle: 'Choose a trip' },
  },
  noTrips: {
    title: 'No trip statements yet',
    message: 'Each trip has its own statement from the day it starts.',
    action: 'Go to trips',
  },
  formatTitle: 'Format',
  formats: {
    pdf: { label: 'PDF', hint: 'To print or send' },
    csv: { label: 'CSV', hint: 'To sort and sum' },
  },
  contents: {
    title: "What's in it",
    balances: 'Opening and closing balances',
    lines_one: '1 line of money in or out',
    lines_other: '{{count}} lines of money in and out',
    details: 'Local prices and receipt numbers',
    noLines: 'Only your balances. No money went in or out on these dates.',
  },
  offline: "You can save this statement once you're back online.",
  export: 'Save or share',
} as const;
