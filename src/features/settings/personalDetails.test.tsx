import { screen } from '@testing-library/react-native';
import {
  createInMemoryApi,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';

async function openPersonalDetails(userFields = {}) {
  const api = createInMemoryApi();
  api.state.user = { ...api.state.user, ...userFields };
  await renderApp({ api });
  await openTab('Profile');
  await pressButton('Personal details');
}

describe('after a recent password reset', () => {
  beforeEach(() =>
    openPersonalDetails({ restrictedUntil: '2099-01-09T00:00:00Z' })
  );

  test('the restriction is explained', () => {
    expect(screen.getByText(/^Paused until/)).toBeVisible();
  });

  test('no contact form opens', () => {
    expect(
      screen.queryByRole('button', { name: /Email|Mobile|Home address/ })
    ).toBeNull();
  });
});

test('a landline is rejected as the new mobile', async () => {
  await openPersonalDetails();
  await pressButton(/Mobile/);

  await typeText('New mobile', '02 5550 1234');
  await pressButton('Send code');

  expect(screen.getByText(/^Enter a mobile number/)).toBeVisible();
});
