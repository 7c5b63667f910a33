export const JAPAN = {
  country: 'JP',
  name: 'Japan',
  currency: 'JPY',
  timeZones: ['Asia/Tokyo'],
  defaultTimeZone: 'Asia/Tokyo',
};

export const THAILAND = {
  country: 'TH',
  name: 'Thailand',
  currency: 'THB',
  timeZones: ['Asia/Bangkok'],
  defaultTimeZone: 'Asia/Bangkok',
};

export const JAPAN_TRIP = {
  id: 'trip-1',
  name: 'Japan',
  customName: '',
  destinations: [JAPAN],
  startDate: '2027-01-08',
  endDate: '2027-01-08',
  timeZone: 'Asia/Tokyo',
  state: 'active',
  dayNumber: 1,
  dayCount: 1,
  budgetAUD: '120.00',
  spentAUD: '0.00',
  remainingAUD: '120.00',
  dailyAllowance: {
    amountAUD: '120.00',
    localAmount: '12000',
    localCurrency: 'JPY',
    rateFreshness: {
      ageSeconds: 3600,
      secondsUntilStale: 0,
      isMarketClosed: false,
    },
  },
  cashbackAUD: '0.00',
  days: [{ date: '2027-01-08', spentAUD: '0.00' }],
  spentOutsideDatesAUD: '0.00',
  categories: [],
  phoneTimeZone: null,
  depositAUD: '0.00',
  cashBalances: [],
};
