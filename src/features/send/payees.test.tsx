import { screen } from '@testing-library/react-native';
import { PAYEE } from '../../../dev/in-memory-api/routes/sends';
import {
  HttpError,
  createInMemoryApi,
  defineRoute,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';

const BANK_PAYEE = {
  ...PAYEE,
  kind: 'bank',
  name: 'Mum',
  mobile: null,
  bsb: '062000',
  accountNumber: '12345678',
} as const;

async function openSend(savedPayee) {
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/payees', () => [savedPayee]),
    defineRoute('post', '/payees', ({ body }) => {
      if (!body.allowsRename) {
        throw new HttpError(409, 'payee_name_conflict', 'Saved as Mum.');
      }
      return { ...savedPayee, name: body.name };
    })
  );
  await renderApp({ api });
  await pressButton('Send');
}

test('a closed payee is marked as closed', async () => {
  await openSend({ ...PAYEE, isClosed: true });

  expect(screen.getByText('Account closed')).toBeVisible();
});

test('a closed payee cannot be selected', async () => {
  await openSend({ ...PAYEE, isClosed: true });

  expect(screen.getByText('Jack O.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Jack O\./ })).toBeNull();
});

test('a bank reference names the character that banks do not carry', async () => {
  await openSend(BANK_PAYEE);
  await pressButton(/^Mum/);
  await typeText('You send', '20');

  await typeText('Reference (optional)', 'Rent 🏠');

  expect(screen.getByText(/^Banks can't show “🏠”/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});

describe('a saved bank account that is saved under another name', () => {
  beforeEach(async () => {
    await openSend(BANK_PAYEE);
    await pressButton(/^New bank account/);
    await typeText('Account name', 'Lan Tran');
    await typeText('BSB', '062000');
    await typeText('Account number', '12345678');
    await pressButton('Save payee');
  });

  test('is renamed once the user agrees', async () => {
    await pressButton('Rename payee');

    expect(screen.getByText('Lan Tran')).toBeVisible();
  });

  test('is asked about again after an edit', async () => {
    await typeText('Account number', '87654321');

    expect(screen.getByRole('button', { name: 'Save payee' })).toBeVisible();
  });
});
