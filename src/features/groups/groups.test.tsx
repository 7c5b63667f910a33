import { screen } from '@testing-library/react-native';
import { GROUP_ID, buildGroup } from '../../../dev/in-memory-api/buildGroup';
import {
  HttpError,
  buildPage,
  defineRoute,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';
import { openGroup, renderAppWithGroup } from '../../../dev/testing/groups';

const GROUP_LINK = `curlew://groups/${GROUP_ID}`;
const INVITATION = {
  groupId: GROUP_ID,
  groupName: 'Japan crew',
  balanceAUD: '-60.00',
  inviterName: 'Jack O.',
  memberCount: 3,
};
const NOTIFICATION = {
  id: 'notification-1',
  category: 'splits',
  title: 'Jack O. added Izakaya',
  body: 'You owe AUD 60.00 in Japan crew.',
  subjectType: 'group',
  subjectId: GROUP_ID,
  resources: ['groups'],
  readAt: '2027-01-07T00:00:00Z',
  createdAt: '2027-01-07T00:00:00Z',
};
const PURCHASE = {
  transactionId: 'transaction-1',
  title: 'Fuglen',
  category: 'food',
  amount: '720',
  currency: 'JPY',
  amountAUD: '7.20',
  createdAt: '2027-01-07T03:00:00Z',
};

test('Split is headed by the net amount of all groups', async () => {
  const groups = [
    buildGroup({ myBalanceAUD: '-300.00' }),
    buildGroup({ id: 'group-2', name: 'Flat', myBalanceAUD: '43.00' }),
  ];
  await renderAppWithGroup({ state: { groups } });

  await pressButton('Split');

  expect(screen.getByText('Overall, you owe')).toBeVisible();
  expect(screen.getByText('$257.00')).toBeVisible();
});

test("an expense's row shows the user's share", async () => {
  await renderAppWithGroup();

  await openGroup();

  expect(screen.getByRole('button', { name: /Izakaya/ })).toHaveTextContent(
    /Jack paid ¥18,000−\$60\.00your share/
  );
});

describe("a group's link", () => {
  test('opens the group for a member', async () => {
    const { openLink } = await renderAppWithGroup();

    await openLink(GROUP_LINK);

    expect(screen.getByText('Izakaya')).toBeVisible();
  });

  test('shows an invitee their balance before they join', async () => {
    const { openLink } = await renderApp({
      state: { groupInvitations: [INVITATION] },
    });

    await openLink(GROUP_LINK);

    expect(screen.getByText('You owe $60.00 in Japan crew')).toBeVisible();
  });

  test('tells a non-member that they have no access', async () => {
    const { openLink } = await renderApp();

    await openLink(GROUP_LINK);

    expect(screen.getByText("You're not in this group")).toBeVisible();
  });
});

test("a group's notification opens the group", async () => {
  const { api } = await renderAppWithGroup();
  api.addRoutes(
    defineRoute('get', '/notifications', () => buildPage([NOTIFICATION]))
  );
  await pressButton(/^Inbox/);

  await pressButton(/Jack O. added Izakaya/);

  expect(screen.getByText('1 expense · $180.00 in all')).toBeVisible();
});

describe('a new group', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Split');
    await pressButton('New group');
    await typeText('Group name', 'Japan crew');
  });

  test('needs another person', async () => {
    await pressButton('Create group');

    expect(screen.getByText('Add at least one other person')).toBeVisible();
  });

  test('needs a name for each guest', async () => {
    await pressButton(/Add a guest/);
    await pressButton('Create group');

    expect(screen.getByText('Give each guest a name')).toBeVisible();
  });
});

describe('a card purchase', () => {
  let app;

  beforeEach(async () => {
    app = await renderAppWithGroup({
      state: { shareablePurchases: [PURCHASE] },
    });
    await openGroup();
    await pressButton(/1 purchase to share/);
  });

  test('is shared with one tap', async () => {
    await pressButton('Share Fuglen, ¥720');

    expect(app.api.listRequests('/expenses')).toMatchObject([
      {
        body: {
          sourceTransactionId: 'transaction-1',
          amount: '720',
          groupId: GROUP_ID,
        },
      },
    ]);
  });

  test('keeps its row once it is shared', async () => {
    app.api.state.shareablePurchases = [];

    await pressButton('Share Fuglen, ¥720');

    expect(screen.getByText('Shared')).toBeVisible();
  });

  test('is not suggested again after a dismissal and a restart', async () => {
    await pressButton("Don't suggest these again");
    await app.restartApp();
    await openGroup();

    expect(screen.queryByText(/purchase to share/)).toBeNull();
  });
});

describe('a guest', () => {
  const shareText = jest.fn();

  beforeEach(async () => {
    await renderAppWithGroup({ services: { textSharer: { shareText } } });
    await openGroup();
    await pressButton('People');
    await pressButton(/Sam/);
  });

  test('gets their link through the share sheet', async () => {
    await pressButton('Share their link');

    expect(shareText).toHaveBeenCalledWith(
      expect.stringContaining('https://curlew.test/guest/token-1')
    );
  });

  test('cannot be removed while they have a balance', () => {
    expect(
      screen.getByRole('button', { name: 'Remove from group' })
    ).toBeDisabled();
    expect(
      screen.getByText('Settle the balance of $60.00 first.')
    ).toBeVisible();
  });
});

describe('Settle up', () => {
  test('offers no wallet payment to a guest', async () => {
    const suggestedPayments = [
      { fromMemberId: 'mia', toMemberId: 'sam', amountAUD: '60.00' },
    ];
    await renderAppWithGroup({
      state: { groups: [buildGroup({ suggestedPayments })] },
    });
    await openGroup();

    await pressButton('Settle up');

    expect(screen.getByText('You pay Sam')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Pay / })).toBeNull();
  });

  test('reminds the member who owes the payment', async () => {
    const group = buildGroup({ myMemberId: 'jack' });
    const { api } = await renderAppWithGroup({ state: { groups: [group] } });
    api.addRoutes(
      defineRoute('post', '/group-members/{id}/remind', () => group)
    );
    await openGroup();
    await pressButton('Settle up');

    await pressButton(/Mia pays you/);
    await pressButton('Remind');

    expect(api.listRequests('/group-members/mia/remind')).toHaveLength(1);
  });

  test('sends part of a debt', async () => {
    const { api } = await renderAppWithGroup();
    api.addRoutes(
      defineRoute('post', '/groups/{id}/sends', () => {
        throw new HttpError(
          422,
          'cap_exceeded',
          "That's over your daily limit."
        );
      })
    );
    await openGroup();
    await pressButton('Settle up');
    await pressButton('Pay Jack $60.00');

    await pressButton('Pay a different amount');
    await typeText('Amount in AUD', '25');
    await pressButton('Save');
    await pressButton('Confirm and pay $25.00');

    expect(api.listRequests(`/groups/${GROUP_ID}/sends`)).toMatchObject([
      { body: { toMemberId: 'jack', amountAUD: '25.00' } },
    ]);
  });
});
