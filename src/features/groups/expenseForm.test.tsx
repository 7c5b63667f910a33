import { screen } from '@testing-library/react-native';
import {
  GROUP_ID,
  buildExpense,
  buildGroup,
} from '../../../dev/in-memory-api/buildGroup';
import {
  pressButton,
  publishAccountChange,
  typeText,
} from '../../../dev/testing';
import { openGroup, renderAppWithGroup } from '../../../dev/testing/groups';

let api;

function getSentBody(path = '/expenses') {
  return api.listRequests(path).findLast(({ body }) => body)?.body;
}

async function selectCurrency(currency) {
  await pressButton(/^Amount currency/);
  await pressButton(new RegExp(currency));
}

async function selectShareMode(label) {
  await pressButton(/^Change: Shared/);
  await pressButton(new RegExp(label));
}

test('opening the form does not refetch the upload limits', async () => {
  ({ api } = await renderAppWithGroup());
  await openGroup();
  const requestCount = api.listRequests('/support').length;

  await pressButton('Add');

  expect(api.listRequests('/support')).toHaveLength(requestCount);
});

test("a member's first expense starts in the currency of the group's latest", async () => {
  await renderAppWithGroup();
  await openGroup();

  await pressButton('Add');

  expect(
    screen.getByRole('button', { name: 'Amount currency: JPY' })
  ).toBeVisible();
});

describe('a new expense', () => {
  beforeEach(async () => {
    const groups = [buildGroup(), buildGroup({ id: 'group-2', name: 'Flat' })];
    ({ api } = await renderAppWithGroup({ state: { groups } }));
    await pressButton('Split');
    await pressButton('Add expense');
    await typeText('Amount', '90');
  });

  test('needs only an amount', async () => {
    await pressButton('Save');

    expect(getSentBody()).toMatchObject({
      groupId: GROUP_ID,
      amount: '90.00',
      payerMemberId: 'mia',
      mode: 'equal',
      shares: [{ memberId: 'mia' }, { memberId: 'jack' }, { memberId: 'sam' }],
    });
  });

  test('takes its title from its category', async () => {
    await pressButton('Transport');
    await pressButton('Save');

    expect(getSentBody().title).toBe('Transport');
  });

  test('starts on the last group', async () => {
    await pressButton('Group: Japan crew');
    await pressButton('Flat');
    await pressButton('Save');

    await pressButton('Add expense');

    expect(screen.getByRole('button', { name: 'Group: Flat' })).toBeVisible();
  });

  test('can be paid by a guest, by card', async () => {
    await pressButton('Paid by: You, in cash');
    await pressButton('Card');
    await pressButton('Sam');
    await pressButton('Save');

    expect(getSentBody()).toMatchObject({
      payerMemberId: 'sam',
      paymentMethod: 'card',
    });
  });

  test('divides between the members who are in', async () => {
    await pressButton(/Sam/, 'checkbox');

    expect(screen.getAllByText('$45.00')).toHaveLength(2);
  });

  test('can be shared by weights', async () => {
    await selectShareMode('By weights');
    await typeText('Weight for Jack O.', '2,5');
    await typeText('Weight for Sam', '');
    await pressButton('Save');

    expect(getSentBody().shares).toEqual([
      { memberId: 'mia', weight: '1' },
      { memberId: 'jack', weight: '2.5' },
    ]);
  });

  test('can be shared by amounts', async () => {
    await selectShareMode('By amounts');
    await typeText('Share for Jack O.', '70');
    await typeText('Share for Sam', '20');
    await pressButton('Save');

    expect(getSentBody().shares).toEqual([
      { memberId: 'jack', amount: '70.00' },
      { memberId: 'sam', amount: '20.00' },
    ]);
  });

  test('rejects amounts that do not sum to the total', async () => {
    await selectShareMode('By amounts');
    await typeText('Share for Sam', '20');
    await pressButton('Save');

    expect(screen.getByText('Shares must equal total')).toBeVisible();
  });

  test('rejects an amount above the limit before it is queued', async () => {
    await typeText('Amount', '1000001');
    await pressButton('Save');

    expect(
      screen.getByText('An expense can be up to $1,000,000')
    ).toBeVisible();
  });

  test('warns when its digits survive a change of currency', async () => {
    await selectCurrency('JPY');

    expect(screen.getByText(/90 is now in JPY, not AUD/)).toBeVisible();
  });

  describe('with a custom rate', () => {
    beforeEach(async () => {
      await selectCurrency('JPY');
      await pressButton(/^Rate/);
      await typeText('JPY for 1 AUD', '92,5');
    });

    test('sends the rate', async () => {
      await pressButton('Save');

      expect(getSentBody().unitsPerAUD).toBe('92.5');
    });

    test('drops the rate when the currency changes', async () => {
      await selectCurrency('EUR');
      await pressButton('Save');

      expect(getSentBody()).not.toHaveProperty('unitsPerAUD');
    });
  });

  test('is listed as personal if it has no group', async () => {
    await pressButton('Group: Japan crew');
    await pressButton(/Just me/);
    await pressButton('Save');

    await pressButton(/Personal expenses/);

    expect(screen.getByRole('button', { name: /Food/ })).toHaveTextContent(
      /Cash\$90\.00/
    );
  });
});

describe('a personal expense', () => {
  beforeEach(async () => {
    const expenses = [buildExpense({ groupId: null, shares: [] })];
    ({ api } = await renderAppWithGroup({ state: { expenses } }));
    await pressButton('Split');
    await pressButton(/Personal expenses/);
    await pressButton(/Izakaya/);
  });

  test('is edited without a payer or shares', async () => {
    await pressButton('Edit expense');
    await typeText('Amount', '900');
    await pressButton('Save');

    expect(getSentBody('/expenses/expense-1')).toEqual({
      version: 1,
      amount: '900',
    });
  });

  test('leaves the list when it is deleted', async () => {
    await pressButton('Delete expense');
    await pressButton('Delete');

    expect(await screen.findByText('No personal expenses')).toBeVisible();
  });
});

describe('an edit from a stale copy', () => {
  beforeEach(async () => {
    ({ api } = await renderAppWithGroup());
    await openGroup();
    await pressButton(/Izakaya/);
    await pressButton('Edit expense');
    Object.assign(api.state.expenses[0], { version: 2, amount: '21000' });
    await typeText("What's it for?", 'Sushi');
    await pressButton('Save');
  });

  test('shows a conflict', () => {
    expect(screen.getByText('This expense has just changed')).toBeVisible();
  });

  test('keeps both changes once the latest version is loaded', async () => {
    await pressButton('Load the latest version');
    await pressButton('Save');

    expect(api.state.expenses[0]).toMatchObject({
      title: 'Sushi',
      amount: '21000',
    });
  });
});

test('a merge keeps the share of a member who joined during the edit', async () => {
  ({ api } = await renderAppWithGroup());
  await openGroup();
  await pressButton(/Izakaya/);
  await pressButton('Edit expense');
  await typeText("What's it for?", 'Sushi');
  const { members } = api.state.groups[0];
  const { shares } = api.state.expenses[0];
  members.push({ ...members[2], id: 'priya', name: 'Priya' });
  shares.push({ ...shares[0], memberId: 'priya' });
  api.state.expenses[0].version += 1;
  await publishAccountChange(api, 'groups');

  await pressButton('Load the latest version');

  expect(screen.getByRole('checkbox', { name: /Priya/ })).toBeChecked();
});

test("another member's expense has a read-only rate", async () => {
  await renderAppWithGroup({
    state: { expenses: [{ ...buildExpense(), isAuthor: false }] },
  });
  await openGroup();
  await pressButton(/Izakaya/);

  await pressButton('Edit expense');

  expect(screen.getByText('1 AUD = 100.00 JPY')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Rate/ })).toBeNull();
});

test('the remainder in a currency with no wallet keeps its decimal places', async () => {
  const expense = { ...buildExpense(), amount: '90.50', currency: 'TRY' };
  await renderAppWithGroup({ state: { expenses: [expense] } });
  await openGroup();
  await pressButton(/Izakaya/);
  await pressButton('Edit expense');

  await selectShareMode('By amounts');

  expect(screen.getByText(/^TRY\s90\.50 left to share/)).toBeVisible();
});
