import { screen } from '@testing-library/react-native';
import { buildGroup } from '../../../dev/in-memory-api/buildGroup';
import {
  pressButton,
  publishAccountChange,
  renderApp,
} from '../../../dev/testing';
import { openGroup, renderAppWithGroup } from '../../../dev/testing/groups';

test('a group that is opened offline shows the newest stored balance', async () => {
  const app = await renderAppWithGroup();
  await openGroup();
  await pressButton('Back');
  app.api.state.groups = [
    buildGroup({ totalAUD: '204.00', updatedAt: '2027-01-08T00:00:00Z' }),
  ];
  await publishAccountChange(app.api, 'groups');

  await app.restartOffline();
  await openGroup();

  expect(screen.getByText(/\$204\.00 in all/)).toBeVisible();
});

test('a group that was joined on another device is available offline', async () => {
  const app = await renderApp();
  app.api.state.groups = [buildGroup()];
  app.api.state.resourceVersions = { groups: 'changed' };
  await app.restartApp();

  await app.restartOffline();
  await openGroup();

  expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled();
});

describe('offline, in a group that was opened before', () => {
  beforeEach(async () => {
    const app = await renderAppWithGroup();
    await openGroup();
    await app.restartOffline();
    await openGroup();
  });

  test.each(['Pay Jack $60.00', 'I paid another way'])(
    '%s is disabled',
    async (name) => {
      await pressButton('Settle up');

      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  );

  test.each(['Edit expense', 'Delete expense'])(
    '%s is disabled',
    async (name) => {
      await pressButton(/Izakaya/);

      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  );
});
