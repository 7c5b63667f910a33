import { screen } from '@testing-library/react-native';
import {
  buildOffer,
  buildOfferPage,
} from '../../../dev/in-memory-api/routes/offers';
import {
  HttpError,
  advanceTime,
  createInMemoryApi,
  defineRoute,
  openTab,
  pressButton,
  publishAccountChange,
  readStoredText,
  renderApp,
  typeText,
} from '../../../dev/testing';
import { signOut } from '../../../dev/testing/authentication';
import type { MyOffers, OfferDetail } from './types';

const RAMEN_OFFER = buildOffer({
  id: 'ramen',
  partner: 'Kumo Ramen',
  title: 'Free gyoza',
  city: 'Tokyo',
  code: 'GYOZA',
});
const USED_RAMEN_OFFER = { ...RAMEN_OFFER, usedAt: '2027-01-06T00:00:00Z' };

async function openOffers(myOffers: Partial<MyOffers> = {}) {
  const api = createInMemoryApi();
  api.state.user.cardProgram = 'youth';
  api.addRoutes(
    defineRoute('get', '/offers', ({ query }) =>
      buildOfferPage(query.has('search') ? [RAMEN_OFFER] : [])
    ),
    defineRoute('get', '/offers/mine', () => ({
      saved: [],
      used: [],
      ...myOffers,
    })),
    defineRoute('get', '/offers/{id}', () => RAMEN_OFFER),
    defineRoute('post', '/offers/{id}/save', () => RAMEN_OFFER),
    defineRoute('delete', '/offers/{id}/save', () => RAMEN_OFFER),
    defineRoute('post', '/offers/{id}/use', () => USED_RAMEN_OFFER)
  );
  const app = await renderApp({ api });
  await openTab('Offers');
  return app;
}

async function findAndOpenRamenOffer(search = 'kumo'): Promise<void> {
  await typeText('Search offers', search);
  await advanceTime(1000);
  await pressButton(/Kumo Ramen/);
}

async function openMyOffers(): Promise<void> {
  await openTab('Offers');
  await pressButton('My offers');
}

test.each(['kumo', 'ramen in tokyo', 'japan'])(
  'an opened code is reached offline after a restart by a search for "%s"',
  async (search) => {
    const { restartOffline } = await openOffers();
    await findAndOpenRamenOffer();
    await restartOffline();

    await openTab('Offers');
    await findAndOpenRamenOffer(search);

    expect(screen.getByText('GYOZA')).toBeVisible();
  }
);

test.each(['saved', 'used'])(
  'the code of an offer that was %s on another phone opens offline',
  async (listName) => {
    const { restartOffline } = await openOffers({ [listName]: [RAMEN_OFFER] });
    await restartOffline();

    await openMyOffers();
    await pressButton(/Kumo Ramen/);

    expect(screen.getByText('GYOZA')).toBeVisible();
  }
);

test.each([
  ['Save offer', 'Saved'],
  ['Mark used', 'Used'],
])('after %s, My offers lists it under %s offline', async (action, heading) => {
  const { restartOffline } = await openOffers();
  await findAndOpenRamenOffer();
  await pressButton(action);
  await restartOffline();

  await openMyOffers();

  expect(screen.getByRole('heading', { name: heading })).toBeVisible();
});

test('an offer that is removed from Saved moves to Recently opened', async () => {
  await openOffers({ saved: [RAMEN_OFFER] });
  await openMyOffers();
  await pressButton(/Kumo Ramen/);

  await pressButton('Remove from saved');
  await pressButton('Back');

  expect(screen.getByText('Recently opened')).toBeVisible();
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a rejected save shows its reason', async () => {
  const { api } = await openOffers();
  api.addRoutes(
    defineRoute('post', '/offers/{id}/save', () => {
      throw new HttpError(409, 'saved_offer_limit', 'Remove one first.');
    })
  );
  await findAndOpenRamenOffer();

  await pressButton('Save offer');

  expect(screen.getByText('Remove one first.')).toBeOnTheScreen();
});

test('My offers omits a stored offer that has expired', async () => {
  await openOffers({ saved: [{ ...RAMEN_OFFER, expiresAt: '2020-01-01' }] });

  await openMyOffers();

  expect(screen.getByText('No offers saved yet')).toBeVisible();
});

test.each([
  ['opened', {}],
  ['saved', { saved: [RAMEN_OFFER] }],
])(
  'a withdrawn offer that was %s stays unlisted after a restart',
  async (_, myOffers) => {
    const { api, restartOffline } = await openOffers(myOffers);
    await findAndOpenRamenOffer();
    api.addRoutes(
      defineRoute('get', '/offers/{id}', () => {
        throw new HttpError(404, 'not_found', 'Not found.');
      })
    );
    await publishAccountChange(api, 'offers');
    await restartOffline();

    await openMyOffers();

    expect(screen.getByText('No offers saved yet')).toBeVisible();
  }
);

async function openAndThenRefetchSavedOffer(saved: OfferDetail[]) {
  const app = await openOffers({ saved: [RAMEN_OFFER] });
  await openMyOffers();
  await pressButton(/Kumo Ramen/);
  await pressButton('Back');
  app.api.addRoutes(
    defineRoute('get', '/offers/mine', () => ({ saved, used: [] }))
  );
  await publishAccountChange(app.api, 'offers');
  return app;
}

test('a saved offer that the server omits does not move to Recently opened', async () => {
  await openAndThenRefetchSavedOffer([]);

  expect(screen.getByText('No offers saved yet')).toBeVisible();
});

test("a saved offer's new code shows offline", async () => {
  const { restartOffline } = await openAndThenRefetchSavedOffer([
    { ...RAMEN_OFFER, code: 'GYOZA2' },
  ]);
  await restartOffline();

  await openMyOffers();
  await pressButton(/Kumo Ramen/);

  expect(screen.getByText('GYOZA2')).toBeVisible();
});

test('a youth card omits a student offer that was stored earlier', async () => {
  await openOffers({ saved: [{ ...RAMEN_OFFER, audience: 'student' }] });

  await openMyOffers();

  expect(screen.getByText('No offers saved yet')).toBeVisible();
});

test('signing out erases the stored codes', async () => {
  const { services } = await openOffers({ saved: [RAMEN_OFFER] });
  expect(await readStoredText(services.cacheStore)).toContain('GYOZA');

  await signOut();

  expect(await readStoredText(services.cacheStore)).not.toContain('GYOZA');
});
