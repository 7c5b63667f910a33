import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../dev/testing';

test('unmounting an idle app keeps the stored queries', async () => {
  const { restartOffline } = await renderApp();
  // Once its throttle interval has passed, the persister writes the next change at once.
  await advanceTime(3_000);

  await restartOffline();

  expect(screen.getByText('$100.00 AUD')).toBeVisible();
});
