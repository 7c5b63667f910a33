import { screen } from '@testing-library/react-native';
import type { InMemoryApi } from '../../../dev/in-memory-api/createInMemoryApi';
import { createMemoryStore } from '../../../dev/stand-ins/memoryStore';
import { createScriptedBiometricSigner } from '../../../dev/stand-ins/scriptedBiometricSigner';
import {
  HttpError,
  advanceTime,
  defineRoute,
  dropRequest,
  pressButton,
  publishAccountChange,
  renderApp,
} from '../../../dev/testing';
import { storeEnrolment } from '../../../dev/testing/authentication';
import { changeAppState } from '../../../dev/testing/appState';
import type { Schemas } from '../../api';

type ApprovalOverrides = Partial<Schemas['PaymentApproval']>;

const SENDING = { state: 'approved', deliveryState: 'sending' } as const;

function buildApproval(merchantName: string): Schemas['PaymentApproval'] {
  return {
    id: `approval-${merchantName}`,
    state: 'pending',
    deliveryState: null,
    declineReason: null,
    cardId: 'card-1',
    cardLast4: '4821',
    merchantName,
    merchantDisplayName: merchantName,
    localAmount: '89.00',
    localCurrency: 'EUR',
    billingAmountAUD: '146.85',
    secondsRemaining: 300,
    createdAt: '2027-01-01T00:00:00Z',
    expiresAt: '2027-01-01T00:05:00Z',
  };
}

/** Renders the app, and delivers a challenge from the merchant "Rail". */
async function openChallenge(overrides: ApprovalOverrides = {}, services = {}) {
  const { api } = await renderApp({ services });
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
      '/payment-approvals/{id}/approve',
      ({ body, pathParameter }) => {
        if (body.stepUpProof === undefined) {
          throw new HttpError(403, 'step_up_required', "Confirm it's you.");
        }
        return Object.assign(getApproval(pathParameter), SENDING);
      }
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

  async function sendChallenge(
    merchantName: string,
    fields?: ApprovalOverrides
  ) {
    approvals.push({ ...buildApproval(merchantName), ...fields });
    await publishAccountChange(api, 'payment_approvals');
  }

  await sendChallenge('Rail', overrides);
  // The buttons are disabled at first.
  await advanceTime(2_000);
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

  await publishAccountChange(api, 'payment_approvals');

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
  Object.assign(approvals[0]!, {
    state: 'approved',
    deliveryState: 'delivered',
  });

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

test('a double tap on Done does not approve the next challenge', async () => {
  const { api, sendChallenge } = await openChallenge();
  await sendChallenge('Hostel');
  await pressButton('Reject');

  await pressButton('Done');
  await pressButton('Approve');

  expect(
    api.listRequests('/payment-approvals/approval-Hostel/approve')
  ).toEqual([]);
});

test('the biometric prompt names the merchant and the amount', async () => {
  const biometricSigner = createScriptedBiometricSigner();
  const signPayload = jest.spyOn(biometricSigner, 'signPayload');
  const services = { biometricSigner, tokenStore: createMemoryStore() };
  await openChallenge({}, services);
  await storeEnrolment(services);

  await pressButton('Approve');

  expect(signPayload).toHaveBeenCalledWith('payload', 'Approve €89.00 at Rail');
});

test('a closed challenge opens again from Home', async () => {
  await openChallenge();
  await pressButton('Close');

  await pressButton('Review payment');

  expect(screen.getByText('Rail')).toBeVisible();
});

test('a closed challenge leaves Home when it expires', async () => {
  await openChallenge({ secondsRemaining: 10 });
  await pressButton('Close');

  await advanceTime(10_000);

  expect(screen.queryByText('€89.00 at Rail')).toBeNull();
});

test('a control that would decline the payment is named before approval', async () => {
  await openChallenge({ declineReason: 'online_disabled' });

  expect(screen.getByText('Online payments are off')).toBeVisible();
});

test.each([
  [SENDING, []],
  [{ ...SENDING, deliveryState: 'delivered' }, ['success']],
  [{ ...SENDING, deliveryState: 'failed' }, ['decline']],
  [{ state: 'rejected' }, ['decline']],
])('the result %j plays the haptics %j', async (changes, expectedHaptics) => {
  const playHaptic = jest.fn();
  const services = { hapticPlayer: { playHaptic } };
  const { api, approvals } = await openChallenge({}, services);

  Object.assign(approvals[0]!, changes);
  await publishAccountChange(api, 'payment_approvals');

  expect(playHaptic.mock.calls.flat()).toEqual(expectedHaptics);
});

describe('an approval that the issuer does not have yet', () => {
  let api: InMemoryApi;
  let approval: Schemas['PaymentApproval'];

  function publishChange(changes: ApprovalOverrides): Promise<void> {
    Object.assign(approval, changes);
    return publishAccountChange(api, 'payment_approvals');
  }

  beforeEach(async () => {
    const challenge = await openChallenge();
    api = challenge.api;
    approval = challenge.approvals[0]!;
    await publishChange({ ...SENDING, secondsRemaining: 10 });
  });

  test('shows as sending', () => {
    expect(screen.getByText('Sending your approval')).toBeVisible();
  });

  test('shows as approved once it is delivered', async () => {
    await publishChange({ deliveryState: 'delivered' });

    expect(screen.getByText('Payment approved')).toBeVisible();
  });

  test('shows as failed at its deadline', async () => {
    Object.assign(approval, { deliveryState: 'failed' });

    await advanceTime(11_000);

    expect(screen.getByText("Your approval didn't get through")).toBeVisible();
  });
});

describe('an approval that has no response by its deadline', () => {
  let challenge: Awaited<ReturnType<typeof openChallenge>>;

  beforeEach(async () => {
    challenge = await openChallenge({ secondsRemaining: 10 });
    challenge.api.setNetwork(dropRequest);
    await pressButton('Approve');
    await advanceTime(10_000);
  });

  test('shows as unknown', () => {
    expect(
      screen.getByText("We can't tell if your approval got through")
    ).toBeVisible();
  });

  test('shows its outcome once the connection returns', async () => {
    Object.assign(challenge.approvals[0]!, {
      state: 'approved',
      deliveryState: 'delivered',
    });

    challenge.api.setNetwork();
    await advanceTime(5_000);

    expect(await screen.findByText('Payment approved')).toBeVisible();
  });
});
