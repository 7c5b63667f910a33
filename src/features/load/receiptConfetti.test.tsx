import { screen } from '@testing-library/react-native';
import {
  defineRoute,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';
import { Confetti } from '../../components';

function countConfetti() {
  return screen.UNSAFE_queryAllByType(Confetti).length;
}

test.each([
  ['a first load', { isFirstLoad: true, newBalance: '50.00' }, 1],
  ['a later load', { isFirstLoad: false, newBalance: '50.00' }, 0],
  [
    'a first load that repays a debt',
    { isFirstLoad: true, newBalance: '30.00' },
    0,
  ],
])(
  'the receipt of %s (%j) draws %i confetti',
  async (_, fields, expectedCount) => {
    const { api } = await renderApp();
    api.addRoutes(
      defineRoute('post', '/loads', ({ body, state }) => ({
        transactionId: 'transaction-1',
        receiptNumber: 'LD-7K2M-93QX',
        amount: body.amount,
        fee: '0.00',
        fundingCard: state.fundingCards[0]!,
        createdAt: '2027-01-08T00:00:00Z',
        ...fields,
      }))
    );
    await pressButton('Load');
    await pressButton('$50');

    await pressButton('Load $50.00');

    expect(screen.getByText('LD-7K2M-93QX')).toBeVisible();
    expect(countConfetti()).toBe(expectedCount);
  }
);

test('the receipt of a swap draws no confetti', async () => {
  await renderApp();
  await pressButton('Swap');
  await typeText('You swap', '50');

  await pressButton('Confirm');

  expect(screen.getByText('Added to your EUR wallet')).toBeVisible();
  expect(countConfetti()).toBe(0);
});
