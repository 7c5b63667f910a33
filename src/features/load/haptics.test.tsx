import {
  HttpError,
  defineRoute,
  pressButton,
  renderApp,
} from '../../../dev/testing';

async function enterLoadAmount() {
  const playHaptic = jest.fn();
  const { api } = await renderApp({
    services: { hapticPlayer: { playHaptic } },
  });
  await pressButton('Load');
  await pressButton('5');
  await pressButton('0');
  return { api, playHaptic };
}

test('each key plays a haptic', async () => {
  const { playHaptic } = await enterLoadAmount();

  expect(playHaptic.mock.calls).toEqual([['keyPress'], ['keyPress']]);
});

test('a receipt plays the success haptic once', async () => {
  const { playHaptic } = await enterLoadAmount();
  playHaptic.mockClear();

  await pressButton('Load $50.00');

  expect(playHaptic.mock.calls).toEqual([['success']]);
});

test('a declined load plays the decline haptic once', async () => {
  const { api, playHaptic } = await enterLoadAmount();
  api.addRoutes(
    defineRoute('post', '/loads', () => {
      throw new HttpError(422, 'card_declined', 'Your bank declined it.');
    })
  );
  playHaptic.mockClear();

  await pressButton('Load $50.00');

  expect(playHaptic.mock.calls).toEqual([['decline']]);
});
