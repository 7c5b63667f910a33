import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../dev/in-memory-api/buildCard';
import {
  advanceTime,
  defineRoute,
  openTab,
  pressButton,
  renderApp,
  stallRequest,
  throwServerError,
  typeText,
} from '../../../dev/testing';

const PHYSICAL_CARD = { id: 'card-2', type: 'physical' } as const;

async function openCardTab(cards = [buildCard()], services = {}) {
  const app = await renderApp({ state: { cards }, services });
  await openTab('Card');
  return app;
}

async function openUnactivatedCard(overrides, services = {}) {
  const card = buildCard({ ...PHYSICAL_CARD, last4: null, ...overrides });
  await openCardTab([buildCard(), card], services);
  await pressButton('Physical');
}

async function openControls(controls = {}) {
  const app = await openCardTab([
    buildCard({ controls: { ...buildCard().controls, ...controls } }),
  ]);
  await pressButton(/^Card controls/);
  return app;
}

function getSwitch(name: RegExp) {
  return screen.getByRole('switch', { name });
}

test('freezing the virtual card leaves the physical card active', async () => {
  await openCardTab([buildCard(), buildCard(PHYSICAL_CARD)]);

  await pressButton(/^Freeze card/, 'switch');
  expect(getSwitch(/^Freeze card/)).toBeChecked();
  await pressButton('Physical');

  expect(getSwitch(/^Freeze card/)).not.toBeChecked();
});

test('a card does not look frozen before the server confirms it', async () => {
  const { api } = await openCardTab();
  api.setNetwork(stallRequest);

  await pressButton(/^Freeze card/, 'switch');

  expect(getSwitch(/^Freeze card/)).not.toBeChecked();
});

test('an offline start shows the cached card with freezing disabled', async () => {
  const { restartOffline } = await openCardTab();

  await restartOffline();
  await openTab('Card');

  expect(getSwitch(/^Freeze card/)).toBeDisabled();
});

test.each([
  ['2099-01-12', 'Expected by 12 Jan 2099'],
  ['2020-01-13', 'Was expected by 13 Jan 2020'],
])('an order expected on %s says "%s"', async (expectedOn, expectedText) => {
  await openUnactivatedCard({ state: 'shipped', expectedOn });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a delivered card has a complete timeline when its shipping callback was lost', async () => {
  await openUnactivatedCard({
    state: 'inactive',
    deliveredAt: '2027-01-06T00:00:00Z',
  });

  expect(screen.getByText('Shipped')).toBeVisible();
  expect(screen.queryByText('Not yet')).toBeNull();
});

test('screen capture is blocked while the PIN fields show', async () => {
  const blockCapture = jest.fn();
  const services = { captureBlocker: { blockCapture } };
  await openUnactivatedCard({ state: 'ordered' }, services);

  await pressButton('Activate card');

  expect(blockCapture).toHaveBeenCalledTimes(1);
});

test('activation rejects two different PINs', async () => {
  await openUnactivatedCard({ state: 'ordered' });
  await pressButton('Activate card');

  await typeText('Last 4 digits', '5512');
  await typeText('New PIN', '7391');
  await typeText('Confirm PIN', '7319');
  await pressButton('Activate');

  expect(screen.getByText("Those PINs don't match")).toBeVisible();
});

test('a control switches back when its save fails', async () => {
  const { api } = await openControls();
  api.addRoutes(defineRoute('patch', '/cards/{id}/controls', throwServerError));

  await pressButton(/^Online/, 'switch');

  expect(screen.getByText('Try again shortly.')).toBeOnTheScreen();
  expect(getSwitch(/^Online/)).toBeChecked();
});

test('an ambiguous daily limit is rejected with its cause', async () => {
  await openControls();
  await pressButton(/^Daily limit/);

  await typeText('Limit in AUD', '1.250');
  await pressButton('Save limit');

  expect(screen.getByText(/thousands or decimals/)).toBeVisible();
});

test('the daily limit can be removed', async () => {
  const { api } = await openControls({ dailyLimitAUD: '250.00' });
  api.addRoutes(
    defineRoute('patch', '/cards/{id}/controls', ({ body, state }) => {
      Object.assign(state.cards[0]!.controls, body);
      return state.cards[0]!;
    })
  );

  await pressButton(/^Daily limit/);
  await pressButton('Remove limit');

  expect(screen.getByText('No limit')).toBeVisible();
});

test('"Allow once" shows the time left to pay', async () => {
  await openControls({ isDccBlocked: true });

  await pressButton('Allow once');

  expect(screen.getByText('Time left to pay: 10:00')).toBeVisible();
});

test('"Allow once" is offered again when the allowance ends', async () => {
  await openControls({ isDccBlocked: true });
  await pressButton('Allow once');

  jest.setSystemTime(Date.now() + 10 * 60_000);
  await advanceTime(250);

  expect(screen.getByRole('button', { name: 'Allow once' })).toBeEnabled();
});

describe('the PIN field', () => {
  beforeEach(async () => {
    await openCardTab([buildCard(PHYSICAL_CARD)]);
    await pressButton(/^Change PIN/);
  });

  test('draws no digit', async () => {
    await typeText('New PIN', '7391');

    expect(screen.queryByText('7', { includeHiddenElements: true })).toBeNull();
  });

  test('keeps the first four digits of pasted text', async () => {
    await typeText('New PIN', '73 91 55');

    expect(screen.getByLabelText('New PIN')).toHaveDisplayValue('7391');
  });

  test('is a masked number pad with no autofill', () => {
    expect(screen.getByLabelText('New PIN').props).toMatchObject({
      autoComplete: 'off',
      keyboardType: 'number-pad',
      secureTextEntry: true,
    });
  });
});
