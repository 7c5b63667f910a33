import { screen } from '@testing-library/react-native';
import {
  HttpError,
  defineRoute,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing';

const FILE = {
  fileName: 'curlew-expenses.pdf',
  mediaType: 'application/pdf',
  rowCount: 2,
  totalAUD: '184.00',
  pendingAUD: '0.00',
  depositAUD: '0.00',
  receiptCount: 0,
  receiptByteCount: 0,
};

async function openExport(getFileFields) {
  const { api } = await renderApp();
  api.addRoutes(
    defineRoute('get', '/expense-exports/file', ({ query }) => ({
      ...FILE,
      ...getFileFields(query),
    }))
  );
  await openTab('Profile');
  await pressButton('Export expenses');
}

test('the total says that it leaves out a deposit', async () => {
  await openExport(() => ({ depositAUD: '675.00' }));

  expect(screen.getByText(/leaves out \$675\.00/)).toBeVisible();
});

test('a large download warns about roaming', async () => {
  await openExport(() => ({ receiptCount: 40, receiptByteCount: 9_000_000 }));

  expect(screen.getByText(/use Wi-Fi/)).toBeVisible();
});

test('a period with no expense cannot be downloaded', async () => {
  await openExport(() => ({ rowCount: 0 }));

  expect(screen.getByRole('button', { name: 'Save or share' })).toBeDisabled();
});

test('an export with too many receipts works without them', async () => {
  await openExport((query) => {
    if (query.get('includesReceipts') === 'true') {
      throw new HttpError(422, 'statement_too_long', 'Leave them out.');
    }
    return {};
  });
  expect(screen.getByText('Leave them out.')).toBeVisible();

  await pressButton(/^Include/, 'switch');

  expect(screen.getByText('2 expenses')).toBeVisible();
});
