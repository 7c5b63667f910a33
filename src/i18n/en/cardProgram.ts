export const cardProgram = {
  title: 'Card type',
  yourCard: 'Your card',
  current: 'Current',
  until: 'Yours until {{date}}',
  browseOffers: 'Browse offers',
  footnote:
    'Changing is free. Your card numbers, balances and cash back stay the same.',
  standard: {
    name: 'Standard card',
    summary: 'Cash back and no hidden fees',
  },
  student: {
    name: 'Student card',
    eligibility: 'For students of any age',
    flights: '15% off flights',
    id: 'A student ID on your phone',
    apply: 'Apply as a student',
    viewApplication: 'View application',
    viewId: 'View student ID',
  },
  youth: {
    name: 'Youth card',
    eligibility: 'For ages {{minYouthAge}} to {{maxYouthAge}}',
    exclusives: 'Visa partner exclusives',
    instant: 'Nothing to upload',
    choose: 'Get the youth card',
    chosen: "You're on the youth card",
    fallback:
      "If you still qualify when your student ID ends, we'll move you to this card.",
  },
} as const;
