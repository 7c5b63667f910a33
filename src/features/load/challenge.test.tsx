import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { buildLoadStatus } from '../../../dev/in-memory-api/routes/loads';
import { createStandInServices } from '../../../dev/stand-ins/createStandInServices';
import {
  advanceTime,
  createInMemoryApi,
  defineRoute,
  pressButton,
  publishAccountChange,
  renderApp,
  throwServerError,
} from '../../../dev/testing';

const DECLINE_MESSAGE = "Your bank couldn't confirm it was you.";
const { challenge } = buildLoadStatus();
let pageProps;

function WebPage(props) {
  pageProps = props;
  return <Text>{props.url}</Text>;
}

async function submitChallengedLoad(api = createInMemoryApi()) {
  api.addRoutes(
    defineRoute('post', '/loads', ({ state }) => {
      state.load = buildLoadStatus();
      return state.load;
    })
  );
  const { views } = createStandInServices();
  const services = { views: { ...views, WebPage } };
  const app = await renderApp({ api, services });
  await pressButton('Load');
  await pressButton('$50');
  await pressButton('Load $50.00');
  return app;
}

async function navigatePage(url) {
  await act(async () => pageProps.onNavigate(url));
  await advanceTime(100);
}

async function cancelLoad() {
  await pressButton('Close');
  await pressButton('Cancel load');
  await advanceTime(1_000);
}

test('the return from the bank shows the receipt of an approved load', async () => {
  const { api } = await submitChallengedLoad();
  api.state.load = buildLoadStatus('settled');

  await navigatePage(`${challenge!.returnUrl}?session=1`);

  expect(screen.getByText('Added to your AUD wallet')).toBeVisible();
});

test('the return claims nothing until the server has an outcome', async () => {
  await submitChallengedLoad();

  await navigatePage(`${challenge!.returnUrl}?status=approved`);

  expect(screen.getByText('Checking with your bank')).toBeVisible();
});

test('an outcome that follows the return is polled', async () => {
  const { api } = await submitChallengedLoad();
  await navigatePage(challenge!.returnUrl);

  api.state.load = buildLoadStatus('settled');
  await advanceTime(3_500);

  expect(await screen.findByText('Added to your AUD wallet')).toBeVisible();
});

test('a load in review says why it is not in the wallet', async () => {
  const { api } = await submitChallengedLoad();
  api.state.load = buildLoadStatus('in_review');

  await navigatePage(challenge!.returnUrl);

  expect(screen.getByText(/over your load limit/)).toBeVisible();
});

test('Done on a load in review returns to Home', async () => {
  const { api } = await submitChallengedLoad();
  api.state.load = buildLoadStatus('in_review');
  await navigatePage(challenge!.returnUrl);

  await pressButton('Done');

  expect(screen.getByText(/Total balance/)).toBeVisible();
});

test('a load in review is not polled', async () => {
  const { api } = await submitChallengedLoad();
  api.state.load = buildLoadStatus('in_review');
  await navigatePage(challenge!.returnUrl);
  const statusPath = `/loads/${api.state.load.id}`;
  const requestCount = api.listRequests(statusPath).length;

  await advanceTime(10_000);

  expect(api.listRequests(statusPath)).toHaveLength(requestCount);
});

test('another page of the bank keeps the web view open', async () => {
  await submitChallengedLoad();

  await navigatePage('https://bank.example/code');

  expect(screen.getByText(challenge!.url)).toBeVisible();
});

test('a live event ends the challenge with no return', async () => {
  const { api } = await submitChallengedLoad();
  api.state.load = buildLoadStatus('settled');

  await publishAccountChange(api, 'ledger');

  expect(await screen.findByText('Added to your AUD wallet')).toBeVisible();
});

test('a failed challenge returns to the amount, with the reason', async () => {
  const { api } = await submitChallengedLoad();
  api.state.load = {
    ...buildLoadStatus('declined'),
    declineMessage: DECLINE_MESSAGE,
  };

  await navigatePage(challenge!.returnUrl);

  expect(screen.getByText(DECLINE_MESSAGE)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Load $50.00' })).toBeEnabled();
});

test('closing the page cancels the load after a confirmation', async () => {
  await submitChallengedLoad();

  await cancelLoad();

  expect(screen.getByText('Load cancelled')).toBeOnTheScreen();
});

test('cancelling a load that the bank has approved shows its receipt', async () => {
  const { api } = await submitChallengedLoad();
  api.addRoutes(
    defineRoute('post', '/loads/{id}/cancel', ({ state }) => {
      state.load = buildLoadStatus('settled');
      return state.load;
    })
  );

  await cancelLoad();

  expect(screen.getByText('Added to your AUD wallet')).toBeVisible();
});

test('a failed cancellation leaves the load to resume', async () => {
  const { api } = await submitChallengedLoad();
  api.addRoutes(defineRoute('post', '/loads/{id}/cancel', throwServerError));

  await cancelLoad();

  expect(screen.getByRole('button', { name: 'Finish load' })).toBeVisible();
});

test('Home resumes a challenge after a restart', async () => {
  const { restartApp } = await submitChallengedLoad();
  await restartApp();

  await pressButton('Finish load');

  expect(await screen.findByText(challenge!.url)).toBeVisible();
});

test('Home does not report a challenge with a lost response as gone through', async () => {
  const api = createInMemoryApi();
  api.setNetwork((_, deliverRequest) => {
    deliverRequest();
    return new Promise(() => {});
  }, '/loads');
  api.addRoutes(
    defineRoute('post', '/idempotency-keys/{key}/cancel', ({ state }) => ({
      key: 'key-1',
      statusCode: 202,
      body: state.load,
    }))
  );
  const { restartApp } = await submitChallengedLoad(api);

  await restartApp();
  await advanceTime(1_000);

  expect(screen.getByRole('button', { name: 'Finish load' })).toBeVisible();
  expect(screen.queryByText('Load of $50.00')).toBeNull();
});
