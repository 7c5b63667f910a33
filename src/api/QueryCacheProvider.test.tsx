import { screen } from '@testing-library/react-native';
import { advanceTime, dropRequest, renderApp } from '../../dev/testing';

test('unmounting an idle app keeps the stored queries', async () => {
  const { api, restartApp } = await renderApp();
  // Once its throttle interval has passed, the persister writes the next change at once.
  await advanceTime(3_000);
  api.setNetwork(dropRequest);

  await restartApp();

  expect(screen.getByText('$100.00 AUD')).toBeVisible();
});
