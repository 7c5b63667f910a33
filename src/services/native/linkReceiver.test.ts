import { emitNativeEvent } from '../../../dev/testing/native';
import { linkingModule } from '../../../dev/testing/native/modules/linking';
import { linkReceiver } from './linkReceiver';

const LINK = 'curlew://pay/61491570156';

async function subscribeToLinks() {
  const listener = jest.fn();
  const unsubscribe = linkReceiver.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
}

test('the link that launched the app is reported', async () => {
  linkingModule.getInitialURL.mockResolvedValue(LINK);

  const { listener } = await subscribeToLinks();

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('a launch without a link reports nothing', async () => {
  const { listener } = await subscribeToLinks();

  expect(listener).not.toHaveBeenCalled();
});

test('a link that is opened later is reported', async () => {
  const { listener } = await subscribeToLinks();

  emitNativeEvent('url', { url: LINK });

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('no link is reported after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeToLinks();
  unsubscribe();

  emitNativeEvent('url', { url: LINK });

  expect(listener).not.toHaveBeenCalled();
});
