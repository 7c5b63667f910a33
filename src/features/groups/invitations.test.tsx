import { screen } from '@testing-library/react-native';
import { GROUP_ID } from '../../../dev/in-memory-api/buildGroup';
import {
  createInMemoryApi,
  pressButton,
  renderApp,
} from '../../../dev/testing';

const INVITATION = {
  groupId: GROUP_ID,
  groupName: 'Japan crew',
  inviterName: 'Jack O.',
  memberCount: 3,
  balanceAUD: '-60.00',
};

test('Home links to an open invitation', async () => {
  await renderApp({ state: { groupInvitations: [INVITATION] } });

  await pressButton(/Jack O. invited you/);

  expect(screen.getByRole('button', { name: 'Join' })).toBeVisible();
});

test('Splits asks for the mobile confirmation that invitations need', async () => {
  const api = createInMemoryApi();
  api.state.user.isMobileConfirmed = false;
  await renderApp({ api });

  await pressButton('Split');

  expect(
    screen.getByRole('button', { name: /Confirm your mobile/ })
  ).toBeVisible();
});
