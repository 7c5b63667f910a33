import { screen } from '@testing-library/react-native';
import {
  buildAnnotation,
  buildReceiptFile,
} from '../../../dev/in-memory-api/routes/annotations';
import { buildPurchase } from '../../../dev/in-memory-api/routes/transactions';
import {
  HttpError,
  defineRoute,
  dropRequest,
  pressButton,
  throwServerError,
  typeText,
} from '../../../dev/testing';
import {
  PICKED_FILE_URI,
  createFileServices,
} from '../../../dev/testing/files';
import { renderAppWithTransaction } from '../../../dev/testing/transactions';

const RECEIPTS_PATH = '/transactions/transaction-1/receipt-files';

async function openDetail(fields = {}, services = {}) {
  const app = await renderAppWithTransaction(fields, services);
  await pressButton(/Chez Margot/);
  return app;
}

function listActionNames() {
  return ['Split this', 'Note', 'Receipt', 'Report a problem'].filter((name) =>
    screen.queryByRole('button', { name })
  );
}

test('a purchase has all four actions', async () => {
  await openDetail();

  expect(listActionNames()).toEqual([
    'Split this',
    'Note',
    'Receipt',
    'Report a problem',
  ]);
});

test('a refund has only Note and Report', async () => {
  await openDetail({
    kind: 'refund',
    amount: '40.00',
    purchase: null,
    annotation: buildAnnotation({ isSpending: false }),
  });

  expect(listActionNames()).toEqual(['Note', 'Report a problem']);
});

test.each([
  ['in_australia', 'This merchant is based in Australia'],
  ['reason_of_a_later_release', 'See which payments earn it'],
])('no cash back for %s reads "%s"', async (noCashbackReason, expectedText) => {
  await openDetail({ purchase: { ...buildPurchase(), noCashbackReason } });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('offline, a transaction that was never opened shows the note from its list', async () => {
  const { api } = await renderAppWithTransaction({
    note: 'Client dinner',
    receiptCount: 2,
  });
  api.setNetwork(dropRequest);

  await pressButton(/Chez Margot/);

  expect(screen.getByText('2 receipts')).toBeVisible();
});

test('a note that fails to save stays in its form', async () => {
  const { api } = await openDetail();
  api.addRoutes(
    defineRoute('patch', '/transactions/{id}/annotation', throwServerError)
  );
  await pressButton('Note');
  await typeText('Your note', 'Client dinner');

  await pressButton('Save');

  expect(screen.getByText('Try again shortly.')).toBeVisible();
  expect(screen.getByDisplayValue('Client dinner')).toBeVisible();
});

describe('a receipt', () => {
  async function uploadReceipt(handleUpload, byteCount?) {
    const { deletedUris, services } = createFileServices(byteCount);
    const { api } = await openDetail({}, services);
    api.addRoutes(
      defineRoute('post', '/transactions/{id}/receipt-files', handleUpload)
    );
    await pressButton('Receipt');
    await pressButton('Add a receipt: Photos');
    return { api, deletedUris };
  }

  test('is deleted from the phone once it is uploaded', async () => {
    const { deletedUris } = await uploadReceipt(() => buildAnnotation());

    expect(deletedUris).toEqual([PICKED_FILE_URI]);
  });

  test('that failed to upload stays on the phone', async () => {
    const { deletedUris } = await uploadReceipt(throwServerError);

    expect(deletedUris).toEqual([]);
  });

  test('that failed to upload is retried without picking it again', async () => {
    const { api } = await uploadReceipt(throwServerError);

    await pressButton('Retry');

    expect(api.listRequests(RECEIPTS_PATH)).toHaveLength(2);
  });

  test('that failed to upload is not discarded without a question', async () => {
    await uploadReceipt(throwServerError);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeVisible();
  });

  test("that is rejected shows the server's reason and no Retry", async () => {
    await uploadReceipt(() => {
      throw new HttpError(422, 'too_many_receipts', 'Delete one first.');
    });

    expect(screen.getByText('Delete one first.')).toBeVisible();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('over the size limit is not sent', async () => {
    const { api } = await uploadReceipt(throwServerError, 11_000_000);

    expect(screen.getByText(/^That file's too large/)).toBeVisible();
    expect(api.listRequests(RECEIPTS_PATH)).toEqual([]);
  });

  test('is not downloaded until it is opened', async () => {
    const { api } = await openDetail({
      annotation: buildAnnotation({ receiptFiles: [buildReceiptFile()] }),
    });

    await pressButton('1 receipt');

    expect(screen.getByText('PDF')).toBeVisible();
    expect(api.listRequests('/receipt-files/receipt-file-1')).toEqual([]);
  });
});
