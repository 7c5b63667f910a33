import { screen } from '@testing-library/react-native';
import { buildRateHistory } from '../../../dev/in-memory-api/routes/rates';
import { defineRoute, pressButton, renderApp } from '../../../dev/testing';

test('the chart has a text summary', async () => {
  await renderApp();

  await pressButton('Swap');

  expect(
    screen.getByLabelText(/1 AUD bought between 0.58800 and 0.60000 EUR/)
  ).toBeVisible();
});

test('a pair with one point of history has no chart', async () => {
  const { api } = await renderApp();
  const history = buildRateHistory('AUD', 'EUR');
  api.addRoutes(
    defineRoute('get', '/rates/history', () => ({
      ...history,
      points: history.points.slice(-1),
    }))
  );

  await pressButton('Swap');

  expect(screen.getByText('No chart yet')).toBeVisible();
});
