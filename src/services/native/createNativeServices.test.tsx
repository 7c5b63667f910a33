import { screen } from '@testing-library/react-native';
import { createInMemoryApi } from '../../../dev/testing';
import { signInWithCode } from '../../../dev/testing/authentication';
import { mockServer } from '../../../dev/testing/native';
import { startApp } from '../../../dev/testing/native/startApp';

test("requests go to the build's API_URL, with its version", async () => {
  await startApp(createInMemoryApi());

  await signInWithCode('mia@example.com');

  expect(mockServer.requests[0]).toMatchObject({
    url: expect.stringMatching('^https://curlew.test/api/v1/'),
    headers: { 'app-version': '1.2.3' },
  });
});

test('a user stays signed in across a restart', async () => {
  const api = createInMemoryApi();
  await startApp(api);
  await signInWithCode('mia@example.com');
  screen.unmount();

  await startApp(api);

  expect(await screen.findByText('Hi, Mia')).toBeVisible();
});
