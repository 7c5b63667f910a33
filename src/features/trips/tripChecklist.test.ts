import { listChecklistItems } from './tripChecklist';

const EMPTY_CHECKLIST = {
  hasEmergencyCode: false,
  physicalCard: { readiness: 'not_ordered', cardId: null, expectedOn: null },
  hasPhoneWallet: false,
  wallets: [{ currency: 'JPY', balance: '0' }],
  currenciesWithoutWallet: [],
  autoTopUp: null,
};

function findItem(name, fields) {
  return listChecklistItems({ ...EMPTY_CHECKLIST, ...fields }).find(
    (item) => item.name === name
  );
}

test('with several destinations, the first empty wallet is the one to swap to', () => {
  const wallets = [
    { currency: 'JPY', balance: '86400' },
    { currency: 'THB', balance: '0.00' },
  ];

  expect(findItem('localMoney', { wallets })).toMatchObject({
    status: '¥86,400 ready\nTHB still to get',
    isDone: false,
    route: { name: 'Swap', params: { toCurrency: 'THB' } },
  });
});

test('a destination with no wallet is ready once the AUD wallet has money', () => {
  const item = findItem('localMoney', {
    wallets: [{ currency: 'AUD', balance: '500.00' }],
    currenciesWithoutWallet: ['LAK'],
  });

  expect(item).toMatchObject({
    status: '$500.00 ready\nYou pay in LAK from your AUD',
    isDone: true,
    route: { name: 'Load' },
  });
});

test.each([
  ['on_time', false, 'Tabs'],
  ['late', true, 'Tabs'],
  ['delivered', false, 'ActivateCard'],
])(
  'a card that is %s is not done, with warning %s and route %s',
  (readiness, isWarning, name) => {
    const physicalCard = {
      readiness,
      cardId: 'card-2',
      expectedOn: '2027-01-15',
    };

    expect(findItem('physicalCard', { physicalCard })).toMatchObject({
      isDone: false,
      isWarning,
      route: { name },
    });
  }
);

test.each([
  [false, { status: '$200 when below $50', isDone: true }],
  [true, { status: 'Paused', isDone: false, isWarning: true }],
])('an auto top-up with isPaused %s is shown as %o', (isPaused, expected) => {
  const autoTopUp = { threshold: '50.00', amount: '200.00', isPaused };

  expect(findItem('autoTopUp', { autoTopUp })).toMatchObject(expected);
});
