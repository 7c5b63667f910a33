import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createInMemoryApi,
  pressButton,
  publishAccountChange,
  renderApp,
  stallResponse,
  typeText,
} from '../../../dev/testing';
import type { Schemas } from '../../api';

function renderUnverifiedUser(userFields: Partial<Schemas['User']> = {}) {
  const api = createInMemoryApi();
  api.state.user = { ...api.state.user, kycState: 'pending', ...userFields };
  return renderApp({ api });
}

async function pickDateOfBirth(date: string): Promise<void> {
  await pressButton(/^Date of birth/);
  await typeText('Date (YYYY-MM-DD)', date);
  await pressButton('Set date');
}

describe('personal details', () => {
  test('the date of birth is shown as picked', async () => {
    await renderUnverifiedUser({ signUpStep: 'personal_details' });

    await pickDateOfBirth('2000-03-01');

    expect(screen.getByText('1 March 2000')).toBeVisible();
  });

  test('the date of birth is sent with no time or zone', async () => {
    const { api } = await renderUnverifiedUser({
      signUpStep: 'personal_details',
    });
    await pickDateOfBirth('2000-03-01');

    await pressButton('Continue');

    expect(api.state.user.dob).toBe('2000-03-01');
  });

  test.each(['Nguyễn Thị Mai', "O'Brien-Smith", 'Sukarno'])(
    'the legal name %s is accepted and shown whole',
    async (legalName) => {
      await renderUnverifiedUser({ signUpStep: 'personal_details' });
      await typeText('Legal name', legalName);

      await pressButton('Continue');

      expect(screen.getByText(legalName)).toBeVisible();
    }
  );
});

describe('an interrupted sign-up', () => {
  test('resumes at its step after a restart', async () => {
    const { restartApp } = await renderUnverifiedUser({
      signUpStep: 'personal_details',
    });
    await pressButton('Continue');

    await restartApp();

    expect(screen.getByText('Step 4 of 4')).toBeVisible();
  });

  test.each(['Back', /^Mia Tran/])(
    'returns to the saved details through %s',
    async (buttonName) => {
      await renderUnverifiedUser({ signUpStep: 'identity_document' });

      await pressButton(buttonName);

      expect(screen.getByLabelText('Legal name')).toHaveDisplayValue(
        'Mia Tran'
      );
    }
  );

  test('continues when only the response to the ID was lost', async () => {
    const { api } = await renderUnverifiedUser({
      signUpStep: 'identity_document',
    });
    api.setNetwork((request, deliverRequest) =>
      request.method === 'post'
        ? stallResponse(request, deliverRequest)
        : deliverRequest()
    );
    await typeText('Passport number', 'PA1234567');

    await pressButton('Verify and get my card');
    await advanceTime(15_000);

    expect(screen.getByText('Verification pending')).toBeVisible();
  });
});

describe('identity document', () => {
  test('a licence is sent with its state and card number', async () => {
    const { api } = await renderUnverifiedUser({
      signUpStep: 'identity_document',
    });
    await pressButton('Driver licence', 'radio');
    await pressButton(/^State of issue/);
    await pressButton('NSW');
    await typeText('Licence number', '12345678');
    await typeText('Card number', '2012345678');

    await pressButton('Verify and get my card');

    const request = api.listRequests('/me/identity-document')[0];
    expect(request?.body).toEqual({
      documentType: 'driver_licence',
      documentNumber: '12345678',
      licenceState: 'NSW',
      licenceCardNumber: '2012345678',
    });
  });

  test('switching to a licence clears the passport number', async () => {
    await renderUnverifiedUser({ signUpStep: 'identity_document' });
    await typeText('Passport number', 'PA1234567');

    await pressButton('Driver licence', 'radio');

    expect(screen.getByLabelText('Licence number')).toHaveDisplayValue('');
  });

  test('selecting the same type again keeps its number', async () => {
    await renderUnverifiedUser({ signUpStep: 'identity_document' });
    await typeText('Passport number', 'PA1234567');

    await pressButton('Passport', 'radio');

    expect(screen.getByLabelText('Passport number')).toHaveDisplayValue(
      'PA1234567'
    );
  });

  test('a licence needs its card number', async () => {
    await renderUnverifiedUser({ signUpStep: 'identity_document' });
    await pressButton('Driver licence', 'radio');

    await pressButton('Verify and get my card');

    expect(
      screen.getByText('Enter the card number on your licence')
    ).toBeVisible();
  });
});

describe('verification', () => {
  test('approval opens Home with the "Card ready" toast', async () => {
    const { api } = await renderUnverifiedUser();

    api.state.user.kycState = 'verified';
    await advanceTime(2_000);

    expect(screen.getByText('Hi, Mia')).toBeVisible();
    expect(screen.getByText('Card ready')).toBeVisible();
  });

  test('a user who was already verified gets no toast', async () => {
    await renderApp();

    expect(screen.queryByText('Card ready')).toBeNull();
  });

  test('a check that takes over a minute offers support', async () => {
    await renderUnverifiedUser();

    await advanceTime(60_000);

    expect(screen.getByText('Contact support')).toBeVisible();
  });

  test.each(['pending', 'rejected'] as const)(
    'a %s user can sign out',
    async (kycState) => {
      await renderUnverifiedUser({ kycState });

      await pressButton('Sign out');

      expect(screen.getByText('Create account')).toBeVisible();
    }
  );
});

describe('a manual review', () => {
  const IN_REVIEW = { kycReviewReason: 'manual_check' } as const;

  test('says that it can take days', async () => {
    await renderUnverifiedUser(IN_REVIEW);

    expect(screen.getByText(/^This can take a few days/)).toBeVisible();
  });

  test('does not poll', async () => {
    const { api } = await renderUnverifiedUser(IN_REVIEW);
    const requestCount = api.listRequests('/home').length;

    await advanceTime(60_000);

    expect(api.listRequests('/home')).toHaveLength(requestCount);
  });

  test('ends with a live event', async () => {
    const { api } = await renderUnverifiedUser(IN_REVIEW);
    api.state.user.kycState = 'verified';

    await publishAccountChange(api, 'account');

    expect(screen.getByText('Hi, Mia')).toBeVisible();
  });

  test('of a duplicate identity says why', async () => {
    await renderUnverifiedUser({ kycReviewReason: 'duplicate_identity' });

    expect(
      screen.getByText('This ID already has a Curlew account')
    ).toBeVisible();
  });
});

describe('a rejected user', () => {
  const REJECTED = {
    kycState: 'rejected',
    remainingResubmissionCount: 3,
  } as const;

  test('resubmits their details as a new pending check', async () => {
    await renderUnverifiedUser(REJECTED);
    await advanceTime(60_000);
    await pressButton('Correct my details');
    await pressButton('Continue');
    await typeText('Passport number', 'PA7654321');

    await pressButton('Verify and get my card');

    expect(screen.getByText('Verification pending')).toBeVisible();
  });

  test('can leave a correction unfinished', async () => {
    await renderUnverifiedUser(REJECTED);
    await pressButton('Correct my details');
    await pressButton('Continue');

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('Contact support')).toBeVisible();
  });

  test('is offered no correction past the limit', async () => {
    await renderUnverifiedUser({ ...REJECTED, remainingResubmissionCount: 0 });

    expect(screen.getByText(/^You've used all your tries/)).toBeVisible();
    expect(screen.queryByText('Correct my details')).toBeNull();
  });
});
