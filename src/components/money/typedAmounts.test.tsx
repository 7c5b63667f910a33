import { fireEvent, screen } from '@testing-library/react-native';
import { buildGroup } from '../../../dev/in-memory-api/buildGroup';
import {
  advanceTime,
  createInMemoryApi,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';
import { DINAR_RATES_ROUTE } from '../../../dev/testing/rates';

const NO_DECIMALS_ERROR = 'JPY has no decimal places';

async function pressKeys(label: string, keys: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'focus');
  for (const key of keys) {
    await typeText(label, screen.getByLabelText(label).props.value + key);
  }
}

async function openPriceCheck(api = createInMemoryApi()): Promise<void> {
  await renderApp({ api });
  await openTab('Wallets');
  await pressButton('Price check');
}

async function selectCurrency(label: string, currency: string): Promise<void> {
  await pressButton(new RegExp(`^${label} currency`));
  await pressButton(new RegExp(`^${currency}`));
}

describe('the keys 1,25 in yen', () => {
  beforeEach(async () => {
    await openPriceCheck();
    await selectCurrency('Local price', 'JPY');
    await pressKeys('Local price', '1,25');
  });

  test('show no error while the user is typing', () => {
    expect(screen.queryByText(NO_DECIMALS_ERROR)).toBeNull();
  });

  test('show an error after a pause', async () => {
    await advanceTime(1_500);

    expect(screen.getByText(NO_DECIMALS_ERROR)).toBeVisible();
  });
});

describe('1,250 stays 1,250 after a change to three decimals', () => {
  function createApi() {
    const api = createInMemoryApi();
    api.addRoutes(DINAR_RATES_ROUTE);
    return api;
  }

  test('in the price check', async () => {
    await openPriceCheck(createApi());
    await pressKeys('Local price', '1,250');

    await selectCurrency('Local price', 'KWD');

    expect(screen.getByLabelText('Local price')).toHaveDisplayValue('1,250');
  });

  test('in an expense', async () => {
    await renderApp({ api: createApi(), state: { groups: [buildGroup()] } });
    await pressButton('Split');
    await pressButton('Add expense');
    await pressKeys('Amount', '1,250');

    await selectCurrency('Amount', 'KWD');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,250');
  });
});
