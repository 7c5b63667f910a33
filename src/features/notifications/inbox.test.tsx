import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { buildCard } from '../../../dev/in-memory-api/buildCard';
import { SCRIPTED_NOTIFICATIONS } from '../../../dev/stand-ins/scriptedPushService';
import {
  HttpError,
  advanceTime,
  buildPage,
  defineRoute,
  pressButton,
  publishAccountChange,
  renderApp,
  sendLiveEvent,
} from '../../../dev/testing';
import { Confetti } from '../../components';
import { CATEGORY_BADGES, KIND_BADGES } from './notificationBadges';

const { cardReady, sharePaid } = SCRIPTED_NOTIFICATIONS;

/** Each item is the "Card ready" notification with its own overrides. */
async function openInbox(...items) {
  const { api } = await renderApp();
  const notifications = items.map((overrides, index) => ({
    ...cardReady,
    id: `notification-${index}`,
    ...overrides,
  }));
  api.addRoutes(
    defineRoute('get', '/notifications', () => buildPage(notifications))
  );
  await pressButton(/^Inbox/);
  return api;
}

async function openItem(overrides) {
  const api = await openInbox({ ...overrides, title: 'Item' });
  await pressButton(/Item/);
  return api;
}

function countConfetti() {
  return screen.UNSAFE_queryAllByType(Confetti).length;
}

test('each day has one heading', async () => {
  await openInbox(
    ...[0, 0, 1].map((dayCount) => ({
      createdAt: subDays(Date.now(), dayCount).toISOString(),
    }))
  );

  const headings = screen.getAllByRole('heading', { name: /day$/ });
  expect(headings.map(({ props }) => props.children)).toEqual([
    'Today',
    'Yesterday',
  ]);
});

test('no two kinds share an icon', () => {
  const icons = Object.values(KIND_BADGES).map(({ icon }) => icon);

  expect(new Set(icons).size).toBe(icons.length);
});

test('an item has the icon of its kind', async () => {
  await openInbox({ kind: 'refund' });

  expect(
    screen.UNSAFE_queryAllByProps({ icon: KIND_BADGES.refund.icon })
  ).toHaveLength(1);
});

test.each([null, undefined, 'future_kind'])(
  'an item of kind %s has the icon of its category',
  async (kind) => {
    await openInbox({ kind, category: 'rates' });

    expect(
      screen.UNSAFE_queryAllByProps({ icon: CATEGORY_BADGES.rates.icon })
    ).toHaveLength(1);
  }
);

test.each(['cancelled_card', 'card'])(
  'a %s item about a cancelled card opens that card',
  async (subjectType) => {
    await openItem({ subjectType, subjectId: 'card-0' });

    expect(screen.getByText('•••• 5512 · Cancelled')).toBeVisible();
  }
);

test('an item about a card that is not cached yet opens it in the Card tab', async () => {
  const api = await openInbox({ subjectId: 'card-2' });
  api.state.cards.push(buildCard({ id: 'card-2', type: 'physical' }));

  await pressButton(/Card ready/);
  await publishAccountChange(api, 'cards');

  expect(screen.getByRole('button', { name: /^Change PIN/ })).toBeVisible();
});

test.each([
  ['phone_wallets', 'card-1', 'Phone wallets'],
  ['personal_details', null, 'Personal details'],
  ['future_subject', null, 'Inbox'],
])('a %s item with id %s opens "%s"', async (subjectType, subjectId, name) => {
  await openItem({ subjectType, subjectId });

  expect(screen.getByRole('heading', { name })).toBeVisible();
});

test('an item about an expense that the user can no longer read says so', async () => {
  const api = await openInbox({
    subjectType: 'expense',
    subjectId: 'expense-1',
  });
  api.addRoutes(
    defineRoute('get', '/expenses/{id}', () => {
      throw new HttpError(404, 'not_found', 'Not found.');
    })
  );

  await pressButton(/Card ready/);

  expect(screen.getByText('This is no longer available')).toBeVisible();
});

describe('confetti', () => {
  test.each([
    ['money_received', null, 1],
    ['money_received', '2027-01-08T10:00:00Z', 0],
    ['settled', null, 0],
  ])(
    'opening a %s item read at %s draws %i',
    async (kind, readAt, expectedCount) => {
      await openItem({ kind, readAt });

      expect(countConfetti()).toBe(expectedCount);
    }
  );

  describe('for money that arrives while the app is open', () => {
    beforeEach(async () => {
      const { api } = await renderApp();
      await sendLiveEvent(api, {
        type: 'notification',
        notification: sharePaid,
        isMuted: false,
      });
    });

    test('is drawn at once', () => {
      expect(countConfetti()).toBe(1);
    });

    test('is not repeated when the banner is pressed', async () => {
      await advanceTime(3_000);

      await pressButton(sharePaid.title, 'link');

      expect(countConfetti()).toBe(0);
    });
  });
});
