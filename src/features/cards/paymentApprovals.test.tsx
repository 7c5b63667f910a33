import { screen } from '@testing-library/react-native';
import {
  HttpError,
  advanceTime,
  defineRoute,
  pressButton,
  renderApp,
  sendLiveEvent,
} from '../../../dev/testing';
import { changeAppState } from '../../../dev/testing/appState';
import type { Schemas } from '../../api';

function buildApproval(merchantName: string): Schemas['PaymentApproval'] {
  return {
    id: `approval-${merchantName}`,
    state: 'pending',
    cardId: 'card-1',
    cardLast4: '4821',
    merchantName,
    localAmount: '89.00',
    localCurrency: 'EUR',
    billingAmountAUD: '146.85',
    secondsRemaining: 300,
    createdAt: '2027-01-01T00:00:00Z',
    expiresAt: '2027-01-01T00:05:00Z',
  };
}

/** Renders the app, and delivers a challenge from the merchant "Rail". */
async function openChallenge() {
  const { api } = await renderApp();
  const approvals: Schemas['PaymentApproval'][] = [];
  const getApproval = (approvalId: string) =>
    approvals.find(({ id }) => id === approvalId)!;
  api.addRoutes(
    defineRoute('get', '/payment-approvals', () =>
      approvals.filter(({ state }) => state === 'pending')
    ),
    defineRoute('get', '/payment-approvals/{id}', ({ pathParameter }) =>
      getApproval(pathParameter)
    ),
    defineRoute(
      'post',
      '/payment-approvals/{id}/reject',
      ({ pathParameter }) => {
        const approval = getApproval(pathParameter);
        if (approval.state === 'approved') {
          throw new HttpError(
            409,
            'approval_already_decided',
            'Already approved.'
          );
        }
        return Object.assign(approval, { state: 'rejected' });
      }
    )
  );

  async function sendChallenge(merchantName: string) {
    approvals.push(buildApproval(merchantName));
    await sendLiveEvent(api, { type: 'account_changed' });
  }

  await sendChallenge('Rail');
  return { api, approvals, sendChallenge };
}

test('an undecided challenge expires after five minutes', async () => {
  await openChallenge();

  jest.setSystemTime(Date.now() + 5 * 60_000);
  await advanceTime(250);

  expect(screen.getByText('Request expired')).toBeVisible();
});

test('a closed challenge stays closed after a refetch', async () => {
  const { api } = await openChallenge();
  await pressButton('Close');

  await sendLiveEvent(api, { type: 'account_changed' });

  expect(screen.queryByText('Rail')).toBeNull();
});

test('a closed challenge shows again when the app returns from the background', async () => {
  await openChallenge();
  await pressButton('Close');

  await changeAppState('background');
  await changeAppState('active');

  expect(screen.getByText('Rail')).toBeVisible();
});

test('a second challenge does not replace an undecided one', async () => {
  const { sendChallenge } = await openChallenge();

  await sendChallenge('Hostel');

  expect(screen.getByText('Rail')).toBeVisible();
});

test("a queued challenge shows when the first one's result is closed", async () => {
  const { sendChallenge } = await openChallenge();
  await sendChallenge('Hostel');

  await pressButton('Reject');
  await pressButton('Done');

  expect(screen.getByText('Hostel')).toBeVisible();
});

test('a new challenge replaces a result that was left open', async () => {
  const { sendChallenge } = await openChallenge();
  await pressButton('Reject');

  await sendChallenge('Hostel');

  expect(screen.getByText('Hostel')).toBeVisible();
});

test('a rejected decision shows the decision that another device made', async () => {
  const { approvals } = await openChallenge();
  Object.assign(approvals[0]!, { state: 'approved' });

  await pressButton('Reject');

  expect(screen.getByText('Payment approved')).toBeVisible();
});

test('a rejected challenge leads to replacing the card', async () => {
  await openChallenge();
  await pressButton('Reject');

  await pressButton('Freeze or replace card');

  expect(
    screen.getByRole('button', { name: 'Freeze card and continue' })
  ).toBeOnTheScreen();
});
