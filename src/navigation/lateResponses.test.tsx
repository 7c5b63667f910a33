import { screen } from '@testing-library/react-native';
import { buildGroup } from '../../dev/in-memory-api/buildGroup';
import { ONE_TIME_CODE } from '../../dev/in-memory-api/routes/signIn';
import {
  advanceTime,
  defineRoute,
  delayResponse,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../dev/testing';
import { openGroup, renderAppWithGroup } from '../../dev/testing/groups';

const RESPONSE_DELAY_MS = 5_000;

async function waitForResponse() {
  await advanceTime(RESPONSE_DELAY_MS);
  await advanceTime(1_000);
}

async function submitSlowEdit() {
  const app = await renderAppWithGroup();
  await openGroup();
  await pressButton(/Izakaya/);
  await pressButton('Edit expense');
  await typeText("What's it for?", 'Sushi');
  app.api.setNetwork((request, deliverRequest) => {
    app.api.setNetwork();
    return delayResponse(RESPONSE_DELAY_MS)(request, deliverRequest);
  }, '/expenses/expense-1');
  await pressButton('Save');
  return app;
}

test('the response to a closed form does not close another screen', async () => {
  await submitSlowEdit();
  await pressButton('Close');

  await waitForResponse();

  expect(screen.getByRole('button', { name: 'Delete expense' })).toBeVisible();
});

test('the response to a covered form leaves the top screen open', async () => {
  const { openLink } = await submitSlowEdit();
  await openLink('curlew://pay/61491570156');

  await waitForResponse();

  expect(screen.getByLabelText('You send')).toBeVisible();
});

test('the response to a closed form does not replace Home', async () => {
  const { api } = await renderApp();
  api.addRoutes(defineRoute('post', '/groups', () => buildGroup()));
  await pressButton('Split');
  await pressButton('New group');
  await typeText('Group name', 'Japan crew');
  await pressButton(/Add a guest/);
  await typeText("Guest's name", 'Sam');
  api.setNetwork(delayResponse(RESPONSE_DELAY_MS), '/groups');
  await pressButton('Create group');
  api.setNetwork();
  await pressButton('Close');
  await pressButton('Back');

  await waitForResponse();

  expect(screen.getByText('Hi, Mia')).toBeVisible();
});

test('the response to a closed contact form opens no code screen', async () => {
  const { api } = await renderApp();
  api.addRoutes(defineRoute('post', '/me/email/change', () => ONE_TIME_CODE));
  await openTab('Profile');
  await pressButton('Personal details');
  await pressButton(/Email/);
  await typeText('New email', 'mia.tran@example.com');
  api.setNetwork(delayResponse(RESPONSE_DELAY_MS), '/me/email/change');
  await pressButton('Send code');
  await pressButton('Back');

  await waitForResponse();

  expect(
    screen.getByRole('heading', { name: 'Personal details' })
  ).toBeVisible();
});
