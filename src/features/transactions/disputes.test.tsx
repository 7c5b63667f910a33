import { screen } from '@testing-library/react-native';
import { buildDispute } from '../../../dev/in-memory-api/routes/disputes';
import { buildSupportCase } from '../../../dev/in-memory-api/routes/support';
import { buildPurchase } from '../../../dev/in-memory-api/routes/transactions';
import {
  defineRoute,
  dropRequest,
  pressButton,
  publishAccountChange,
  typeText,
} from '../../../dev/testing';
import {
  PICKED_FILE_URI,
  createFileServices,
} from '../../../dev/testing/files';
import { renderAppWithTransaction } from '../../../dev/testing/transactions';
import type { Schemas } from '../../api';
import type { TransactionDetail } from './types';

const REPORT_PATH = '/transactions/transaction-1/dispute';

async function openTransaction(fields: Partial<TransactionDetail> = {}) {
  const app = await renderAppWithTransaction(fields);
  await pressButton(/Chez Margot/);
  return app;
}

function defineDispute(fields: Partial<Schemas['DisputeDetail']>) {
  return defineRoute('get', '/disputes/{id}', () => buildDispute(fields));
}

async function openDispute(fields: Partial<Schemas['DisputeDetail']> = {}) {
  const app = await openTransaction({
    purchase: buildPurchase({ dispute: buildDispute(), canDispute: false }),
  });
  app.api.addRoutes(defineDispute(fields));
  await pressButton('See your report');
  return app;
}

async function chooseReason(reason: string): Promise<void> {
  await pressButton('Report a problem');
  await pressButton(/^What went wrong/);
  await pressButton(reason);
}

async function reportOvercharge(): Promise<void> {
  await chooseReason('The amount is wrong');
  await typeText('Amount to get back (EUR)', '10');
  await pressButton('Send report');
}

test('a sent report shows its number and the date of the next update', async () => {
  await openTransaction();

  await reportOvercharge();

  expect(screen.getByText('100231')).toBeVisible();
  expect(screen.getByText(/^By 29\sJan\s2049/)).toBeVisible();
});

test("a sent report's evidence is deleted from the phone", async () => {
  const { deletedUris, services } = createFileServices();
  await renderAppWithTransaction({}, services);
  await pressButton(/Chez Margot/);
  await chooseReason('The amount is wrong');
  await typeText('Amount to get back (EUR)', '10');
  await pressButton(/: Photos$/);

  await pressButton('Send report');

  expect(deletedUris).toEqual([PICKED_FILE_URI]);
});

test('a report that fails keeps its input', async () => {
  const { api } = await openTransaction();
  api.setNetwork(dropRequest, REPORT_PATH);

  await reportOvercharge();

  expect(screen.getByDisplayValue('10')).toBeVisible();
});

test.each([
  ['an active card is offered', {}, 1],
  ['a cancelled card is not offered', { cardId: 'cancelled-card' }, 0],
])('after fraud, securing %s', async (_, fields, expectedCount) => {
  await openTransaction(fields);

  await chooseReason("I didn't make this payment");

  expect(screen.queryAllByText('Secure your card')).toHaveLength(expectedCount);
});

test('a later capture appears while the dispute is open', async () => {
  const { api } = await openDispute();
  api.addRoutes(defineDispute({ chargedAmount: '35.00' }));

  await publishAccountChange(api, 'ledger');

  expect(screen.getByText('€35.00')).toBeVisible();
});

test('a dispute says when the issuer requires evidence', async () => {
  await openDispute({ requiresEvidence: true });

  expect(screen.getByText(/needs more evidence/)).toBeVisible();
});

test('a decided dispute promises no update, although its case does', async () => {
  await openDispute({ state: 'rejected' });

  expect(screen.queryByText(/29\sJan/)).toBeNull();
});

test.each([
  ['4.00', /We credited you €4.00/],
  ['0.00', /You got your money back/],
])(
  'an upheld dispute that credited %s says so',
  async (creditedAmount, expectedText) => {
    await openDispute({ state: 'upheld', creditedAmount });

    expect(screen.getByText(expectedText)).toBeVisible();
  }
);

test('a dispute opens after a restart with no connection', async () => {
  const { restartOffline } = await openDispute();

  await restartOffline();
  await pressButton(/Chez Margot/);
  await pressButton('See your report');

  expect(screen.getByText('100231')).toBeVisible();
});

test("a case's thread lists its reported payments", async () => {
  const { api } = await openDispute();
  api.addRoutes(
    defineRoute('get', '/support-cases/{id}/messages', () => ({
      supportCase: buildSupportCase({ topic: 'fraud' }),
      results: [],
      nextCursor: null,
    }))
  );

  await pressButton('Messages and evidence');

  expect(screen.getByRole('button', { name: /Under review/ })).toBeVisible();
});

test('a hold is not released without a bill', async () => {
  const { api } = await openTransaction({
    state: 'pending',
    purchase: buildPurchase({
      heldAmount: '40.00',
      holdReleaseAt: '2049-01-29T00:00:00Z',
    }),
  });

  await pressButton('Already paid? Send your bill');
  await pressButton('Send bill');

  expect(screen.getByText('Add your final bill')).toBeVisible();
  expect(api.listRequests(REPORT_PATH)).toEqual([]);
});

test.each<[string, Partial<TransactionDetail>]>([
  [
    'credit',
    {
      kind: 'refund',
      isDisputeCredit: true,
      creditKind: 'dispute',
      amount: '10.00',
      purchase: null,
    },
  ],
  [
    'reversed credit',
    {
      kind: 'refund',
      isDisputeCredit: true,
      creditKind: 'recovery',
      purchase: null,
    },
  ],
  [
    'purchase',
    {
      purchase: buildPurchase({
        refundedAmount: '10.00',
        disputeCreditAmount: '10.00',
      }),
    },
  ],
])("a dispute's %s names a credit and no refund", async (_, fields) => {
  await openTransaction(fields);

  expect(
    screen.getByText(/^(Dispute credit|Credited by Curlew)$/)
  ).toBeVisible();
  expect(screen.queryByText(/refund/i)).toBeNull();
});
