import Big from 'big.js';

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

/** Converts at 100 per AUD, with a rate that is an hour old. */
export function buildYenAmount(amountAUD: string) {
  return {
    amountAUD,
    localAmount: Big(amountAUD).times(100).toFixed(),
    localCurrency: 'JPY',
    rateFreshness: {
      ageSeconds: 3600,
      secondsUntilStale: 0,
      isMarketClosed: false,
    },
  };
}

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
  dailyAllowance: buildYenAmount('120.00'),
  pace: {
    secondsUntilDayEnds: 12 * 3600,
    spentToday: buildYenAmount('0.00'),
    todayBudget: {
      allowanceAUD: '120.00',
      usedAUD: '0.00',
      remaining: buildYenAmount('120.00'),
      laterAllowanceAUD: null,
      isAffordable: true,
    },
    dailyAverageAUD: '0.00',
    availableAUD: '1000.00',
    cashAUD: '0.00',
    affordableDailyAUD: '1000.00',
    runsOutOn: null,
  },
  dailyBudgetAUD: '120.00',
  costPerDayAUD: null,
  cashbackAUD: '0.00',
  days: [{ date: '2027-01-08', spentAUD: '0.00' }],
  spentOutsideDatesAUD: '0.00',
  categories: [],
  phoneTimeZone: null,
  depositAUD: '0.00',
  cashBalances: [],
};
