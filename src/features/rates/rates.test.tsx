import { screen } from '@testing-library/react-native';
import { buildRateHistory } from '../../../dev/in-memory-api/routes/rates';
import { createApiState } from '../../../dev/in-memory-api/state';
import {
  defineRoute,
  pressButton,
  renderApp,
  throwServerError,
} from '../../../dev/testing';

async function openSwapWithFailingChart() {
  const { api } = await renderApp();
  const getHistory = jest.fn(throwServerError);
  api.addRoutes(defineRoute('get', '/rates/history', getHistory));
  await pressButton('Swap');
  return getHistory;
}

test('the chart has a text summary', async () => {
  await renderApp();

  await pressButton('Swap');

  expect(
    screen.getByLabelText(/1 AUD bought between 0.58800 and 0.60000 EUR/)
  ).toBeVisible();
});

test('a pair with one point of history has no chart', async () => {
  const { api } = await renderApp();
  const history = buildRateHistory(api.state, 'AUD', 'EUR');
  api.addRoutes(
    defineRoute('get', '/rates/history', () => ({
      ...history,
      points: history.points.slice(-1),
    }))
  );

  await pressButton('Swap');

  expect(screen.getByText('No chart yet')).toBeVisible();
});

test('a chart that fails is not requested again by itself', async () => {
  const getHistory = await openSwapWithFailingChart();

  expect(getHistory).toHaveBeenCalledTimes(1);
});

test('Retry loads a chart that failed', async () => {
  const getHistory = await openSwapWithFailingChart();
  getHistory.mockReturnValue(buildRateHistory(createApiState(), 'AUD', 'EUR'));

  await pressButton('Retry');

  expect(screen.getByText('Last 30 days')).toBeVisible();
});
