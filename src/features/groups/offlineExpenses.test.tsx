import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  defineRoute,
  dropRequest,
  dropResponse,
  openTab,
  pressButton,
  publishAccountChange,
  readStoredText,
  throwNotAuthenticated,
  typeText,
} from '../../../dev/testing';
import { signInWithCode } from '../../../dev/testing/authentication';
import {
  addExpense,
  openGroup,
  renderAppWithGroup,
} from '../../../dev/testing/groups';

const RECONNECTION_SECONDS = 12;

let app;

async function restoreNetwork() {
  app.api.setNetwork();
  for (let second = 0; second < RECONNECTION_SECONDS; second += 1) {
    await advanceTime(1_000);
  }
}

function respondWithError(status, message) {
  const headers = { 'Content-Type': 'application/json' };
  return () =>
    new Response(JSON.stringify({ code: 'failed', message }), {
      status,
      headers,
    });
}

function listSentBodies() {
  return app.api.listRequests('/expenses').map(({ body }) => body);
}

function listSavedTitles() {
  return app.api.state.expenses.map(({ title }) => title);
}

describe('an expense added offline, to a group that was never opened', () => {
  beforeEach(async () => {
    app = await renderAppWithGroup();
    await app.restartOffline();
    await openGroup();
    await addExpense('Taxi');
  });

  test('shows as waiting', () => {
    expect(screen.getByRole('button', { name: /Taxi/ })).toHaveTextContent(
      /Waiting to send/
    );
  });

  test('is sent once, after a restart and a reconnection', async () => {
    await app.restartApp();
    await restoreNetwork();
    await app.restartApp();

    expect(listSentBodies()).toMatchObject([{ title: 'Taxi' }]);
  });

  test('is sent before a later expense', async () => {
    await addExpense('Ramen');

    await restoreNetwork();

    expect(listSentBodies()).toMatchObject([
      { title: 'Taxi' },
      { title: 'Ramen' },
    ]);
  });

  test('can be corrected before it is sent', async () => {
    await pressButton(/Taxi/);
    await typeText('Amount', '42');
    await pressButton('Save');

    await restoreNetwork();

    expect(listSentBodies()).toMatchObject([{ amount: '42.00' }]);
  });

  test('keeps an edit that is open when the connection returns', async () => {
    await pressButton(/Taxi/);
    await typeText('Amount', '42');
    await restoreNetwork();

    await pressButton('Save');

    expect(listSentBodies()).toMatchObject([{ amount: '42.00' }]);
  });

  test('is sent once its form is closed with no edit', async () => {
    await pressButton(/Taxi/);
    await restoreNetwork();

    await pressButton('Close');

    expect(listSavedTitles()).toContain('Taxi');
  });

  test('is reported as uncounted below the balance', () => {
    expect(screen.getByText('Not counting 1 unsent expense')).toBeVisible();
  });

  test('is reported as uncounted on Home', async () => {
    await app.restartOffline();

    expect(screen.getByText(/^1 expense is saved on this phone/)).toBeVisible();
  });

  test('is reported as uncounted on Settle up', async () => {
    await pressButton('Settle up');

    expect(screen.getByText(/isn't counted here yet/)).toBeVisible();
  });

  test('is rejected with a reason if the user was removed meanwhile', async () => {
    app.api.state.groups = [];

    await restoreNetwork();

    expect(
      screen.getByText("Not added. You're no longer in that group.")
    ).toBeVisible();
  });

  describe('after the server has ended the session', () => {
    beforeEach(async () => {
      app.api.state.tokenGeneration += 1;
      app.api.addRoutes(
        defineRoute('post', '/auth/refresh', throwNotAuthenticated)
      );
      await restoreNetwork();
    });

    test('is sent when its user signs in again', async () => {
      await signInWithCode('mia@example.com');

      expect(listSavedTitles()).toContain('Taxi');
    });

    test('is not sent by another user', async () => {
      Object.assign(app.api.state.user, {
        id: 'user-2',
        legalName: 'Jack Lee',
      });

      await signInWithCode('jack@example.com');

      expect(screen.getByText('Hi, Jack')).toBeVisible();
      expect(listSavedTitles()).not.toContain('Taxi');
    });

    test('is erased when another user signs in', async () => {
      app.api.state.user.id = 'user-2';

      await signInWithCode('jack@example.com');

      expect(await readStoredText(app.services.cacheStore)).not.toContain(
        'Taxi'
      );
    });
  });

  describe('at sign-out', () => {
    beforeEach(async () => {
      await app.restartApp();
      await openTab('Profile');
      await pressButton('Sign out');
    });

    test('is named in the confirmation', () => {
      expect(screen.getByText(/Signing out deletes it/)).toBeOnTheScreen();
    });

    test('is erased', async () => {
      await pressButton('Sign out');

      expect(await readStoredText(app.services.cacheStore)).not.toContain(
        'Taxi'
      );
    });
  });
});

describe('an expense whose response was lost', () => {
  beforeEach(async () => {
    app = await renderAppWithGroup({ state: { expenses: [] } });
    await openGroup();
    app.api.setNetwork(dropResponse, '/expenses');
    await addExpense('Taxi');
  });

  test('is saved once', async () => {
    await app.restartApp();
    await restoreNetwork();

    expect(listSavedTitles()).toEqual(['Taxi']);
  });

  test('is listed once while it is both saved and queued', async () => {
    await publishAccountChange(app.api, 'groups');

    expect(screen.getAllByText('Taxi')).toHaveLength(1);
  });

  test('cannot be edited or discarded', async () => {
    await pressButton(/Taxi/);

    expect(screen.getByText('On its way')).toBeVisible();
  });
});

test('a saved expense stays listed if the connection fails before the refetch', async () => {
  app = await renderAppWithGroup();
  await openGroup();
  app.api.setNetwork((_, deliverRequest) => {
    app.api.setNetwork(dropRequest);
    return deliverRequest();
  }, '/expenses');

  await addExpense('Taxi');

  expect(screen.getByRole('button', { name: /Taxi/ })).toHaveTextContent(
    /You paid ¥24/
  );
});

test('an expense is retried after a server error', async () => {
  app = await renderAppWithGroup({ state: { expenses: [] } });
  await openGroup();
  app.api.setNetwork(respondWithError(503, 'Try again.'), '/expenses');
  await addExpense('Taxi');

  await restoreNetwork();

  expect(listSavedTitles()).toEqual(['Taxi']);
});

describe('a rejected expense', () => {
  const REASON = 'Sam is no longer in this group.';

  beforeEach(async () => {
    app = await renderAppWithGroup({ state: { expenses: [] } });
    await openGroup();
    app.api.setNetwork(respondWithError(400, REASON), '/expenses');
    await addExpense('Taxi');
    app.api.setNetwork();
  });

  test('is reported on Home after a restart', async () => {
    await app.restartApp();

    expect(screen.getByText(REASON)).toBeVisible();
  });

  test('does not block a later expense', async () => {
    await addExpense('Ramen');

    expect(listSavedTitles()).toEqual(['Ramen']);
  });

  test('is sent again without the removed member', async () => {
    app.api.state.groups[0].members.pop();
    await publishAccountChange(app.api, 'groups');

    await pressButton(/Taxi/);
    await pressButton('Save');

    expect(listSentBodies()[0].shares).toMatchObject([
      { memberId: 'mia' },
      { memberId: 'jack' },
    ]);
  });

  test('can be discarded', async () => {
    await pressButton(/Taxi/);
    await pressButton('Discard expense');
    await pressButton('Discard');

    expect(screen.getByText('No expenses yet')).toBeVisible();
  });
});

test('a failed write to storage keeps the form open', async () => {
  app = await renderAppWithGroup();
  await openGroup();
  jest
    .spyOn(app.services.cacheStore, 'setItem')
    .mockRejectedValue(new Error('The disk is full.'));

  await addExpense('Taxi');

  expect(screen.getByText('Something went wrong. Try again.')).toBeVisible();
});
