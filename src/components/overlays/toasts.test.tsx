import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import {
  HttpError,
  advanceTime,
  defineRoute,
  delayResponse,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';
import { i18n } from '../../i18n';

test('a toast is drawn inside an open sheet, which would otherwise cover it', async () => {
  // With no mail app, the address is copied.
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler.'));
  await renderApp({ isSignedIn: false });
  await pressButton('Sign in');
  await pressButton(i18n.t('signIn:forgotPassword.open'));
  await pressButton(i18n.t('signIn:help.noEmailAccess.title'));

  await pressButton(i18n.t('help:contact.email'));

  const sheet = screen
    .UNSAFE_getAllByType(Modal)
    .find(({ props }) => props.visible);
  expect(within(sheet).getByText('Copied')).toBeOnTheScreen();
});

const FROZEN_MESSAGE = i18n.t('cards:freeze.frozen');

async function freezeCard(): Promise<void> {
  await renderApp();
  await openTab('Card');
  await pressButton(/^Freeze card/, 'switch');
  expect(screen.getByText(FROZEN_MESSAGE)).toBeVisible();
}

function queryToast(message: string) {
  return screen.queryByText(message, { includeHiddenElements: true });
}

test('a toast does not follow the user to another tab', async () => {
  await freezeCard();

  await openTab('Home');

  expect(queryToast(FROZEN_MESSAGE)).toBeNull();
});

test('a toast does not reappear when the user returns to its screen', async () => {
  await freezeCard();

  await pressButton(/^Card controls/);
  await pressButton('Back');

  expect(queryToast(FROZEN_MESSAGE)).toBeNull();
});

test('a toast that is too tall for the header is shown once, below it', async () => {
  await freezeCard();
  const headerText = screen.getByText(FROZEN_MESSAGE);

  fireEvent(headerText, 'layout', { nativeEvent: { layout: { height: 100 } } });

  expect(headerText).not.toBeOnTheScreen();
  expect(screen.getByText(FROZEN_MESSAGE)).toBeVisible();
});

describe('the toast of an action that goes back', () => {
  const message = i18n.t('cards:dailyLimit.saved');

  beforeEach(async () => {
    const { api } = await renderApp();
    api.addRoutes(
      defineRoute(
        'patch',
        '/cards/{id}/controls',
        ({ state }) => state.cards[0]!
      )
    );
    await openTab('Card');
    await pressButton(/^Card controls/);
    await pressButton(/^Daily limit/);
    await typeText('Limit in AUD', '250');
    await pressButton('Save limit');
  });

  test('shows on the screen where the user lands', () => {
    expect(screen.getByText(message)).toBeVisible();
  });

  test('leaves with that screen', async () => {
    await pressButton('Back');

    expect(queryToast(message)).toBeNull();
  });
});

describe('a response that arrives after the user has left its screen', () => {
  const RESPONSE_DELAY_MS = 5_000;
  const ERROR_MESSAGE = 'From the screen you left: Try again shortly.';

  async function openFailingControls(): Promise<void> {
    const { api } = await renderApp();
    api.addRoutes(
      defineRoute('patch', '/cards/{id}/controls', () => {
        throw new HttpError(422, 'invalid_state', 'Try again shortly.');
      })
    );
    await openTab('Card');
    await pressButton(/^Card controls/);
    api.setNetwork(delayResponse(RESPONSE_DELAY_MS), '/cards/card-1/controls');
  }

  test('shows no toast for a success', async () => {
    const { api } = await renderApp();
    await openTab('Card');
    api.setNetwork(delayResponse(RESPONSE_DELAY_MS), '/cards/card-1/freeze');
    await pressButton(/^Freeze card/, 'switch');
    await openTab('Home');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(queryToast(FROZEN_MESSAGE)).toBeNull();
  });

  test('reports the failure of a switch', async () => {
    await openFailingControls();
    await pressButton(/^Online/, 'switch');
    await pressButton('Back');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByText(ERROR_MESSAGE)).toBeVisible();
  });

  test('reports the failure of a form', async () => {
    await openFailingControls();
    await pressButton(/^Daily limit/);
    await typeText('Limit in AUD', '250');
    await pressButton('Save limit');
    await pressButton('Back');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByText(ERROR_MESSAGE)).toBeVisible();
  });
});
