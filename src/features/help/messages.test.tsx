import { screen } from '@testing-library/react-native';
import {
  buildSupportCase,
  buildSupportMessage,
} from '../../../dev/in-memory-api/routes/support';
import { SCRIPTED_NOTIFICATIONS } from '../../../dev/stand-ins/scriptedPushService';
import {
  advanceTime,
  buildPage,
  createInMemoryApi,
  defineRoute,
  delayResponse,
  openTab,
  pressButton,
  publishAccountChange,
  renderApp,
  sendLiveEvent,
  throwServerError,
  typeText,
} from '../../../dev/testing';
import {
  PICKED_FILE_URI,
  createFileServices,
} from '../../../dev/testing/files';
import type { AppServices } from '../../services';
import type { SupportMessage } from './types';

const MESSAGES_PATH = '/support-cases/case-1/messages';
const RESPONSE = buildSupportMessage({
  id: 'message-2',
  author: 'operator',
  text: 'A new card is on its way.',
});

function defineThread(results: SupportMessage[], unreadCount = 0) {
  return defineRoute('get', '/support-cases/{id}/messages', () => ({
    supportCase: buildSupportCase({ unreadCount }),
    results,
    nextCursor: null,
  }));
}

async function openThread(): Promise<void> {
  await openTab('Profile');
  await pressButton('Messages');
  await pressButton(/^My card/);
}

async function renderThread(
  threadRoute = defineThread([buildSupportMessage()]),
  services: Partial<AppServices> = {}
) {
  const api = createInMemoryApi();
  api.addRoutes(
    threadRoute,
    defineRoute('get', '/support-cases', () => buildPage([buildSupportCase()]))
  );
  const app = await renderApp({ api, services });
  await openThread();
  return app;
}

async function sendMessage(text: string): Promise<void> {
  await typeText('Message', text);
  await pressButton('Send message');
}

function getMessageField() {
  return screen.getByLabelText('Message');
}

test('a response appears while the thread is open', async () => {
  const { api } = await renderThread();
  api.addRoutes(defineThread([RESPONSE]));

  await publishAccountChange(api, 'support');

  expect(screen.getByText(RESPONSE.text)).toBeVisible();
});

test.each([
  ['case-1', 0],
  ['case-2', 1],
])(
  'in the thread of case-1, a response in %s shows %i banners',
  async (subjectId, expectedCount) => {
    const { api } = await renderThread();
    const notification = {
      ...SCRIPTED_NOTIFICATIONS.cardReady,
      title: 'Curlew support replied',
      subjectType: 'support_case',
      subjectId,
    } as const;

    await sendLiveEvent(api, {
      type: 'notification',
      notification,
      isMuted: false,
    });

    expect(
      screen.queryAllByRole('link', { name: notification.title })
    ).toHaveLength(expectedCount);
  }
);

test('opening an unread thread marks its newest message as read', async () => {
  const { api } = await renderThread(
    defineThread([RESPONSE, buildSupportMessage()], 1)
  );

  expect(api.listRequests('/support-messages/message-2/read')).toHaveLength(1);
});

test('earlier messages load on request', async () => {
  await renderThread(
    defineRoute('get', '/support-cases/{id}/messages', ({ query }) => ({
      supportCase: buildSupportCase(),
      results: [query.has('cursor') ? buildSupportMessage() : RESPONSE],
      nextCursor: query.has('cursor') ? null : 'page-2',
    }))
  );

  await pressButton('Show earlier messages');

  expect(screen.getByText('An ATM kept my card.')).toBeVisible();
});

test('a thread opens after a restart with no connection', async () => {
  const { restartOffline } = await renderThread(defineThread([RESPONSE]));

  await restartOffline();
  await openThread();

  expect(screen.getByText(RESPONSE.text)).toBeVisible();
});

test('unsent text survives a restart', async () => {
  const { restartApp } = await renderThread();
  await typeText('Message', 'It was at Ueno');

  await restartApp();
  await openThread();

  expect(getMessageField()).toHaveDisplayValue('It was at Ueno');
});

test('a failed send keeps its text', async () => {
  const { api } = await renderThread();
  api.addRoutes(
    defineRoute('post', '/support-cases/{id}/messages', throwServerError)
  );

  await sendMessage('Any news?');

  expect(getMessageField()).toHaveDisplayValue('Any news?');
});

test('text typed during a slow send is kept', async () => {
  const { api } = await renderThread();
  api.setNetwork(delayResponse(3_000), MESSAGES_PATH);
  await sendMessage('Any news?');

  await typeText('Message', 'Any news? I fly on Friday');
  await advanceTime(10_000);

  expect(getMessageField()).toHaveDisplayValue('I fly on Friday');
});

test('a send that finishes after the thread has closed leaves no draft', async () => {
  const { api } = await renderThread();
  api.setNetwork(delayResponse(3_000), MESSAGES_PATH);
  await sendMessage('Any news?');

  await pressButton('Back');
  await advanceTime(10_000);
  await pressButton(/^My card/);

  expect(getMessageField()).toHaveDisplayValue('');
});

test('a message of spaces cannot be sent', async () => {
  await renderThread();

  await typeText('Message', '   ');

  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
});

test("a PDF opens in the system's sheet", async () => {
  const exportFile = jest.fn();
  const attachment = {
    id: 'attachment-1',
    fileName: 'bill.pdf',
    contentType: 'application/pdf',
    byteCount: 2048,
    thumbnailDataUri: null,
  };
  const { api } = await renderThread(
    defineThread([buildSupportMessage({ attachments: [attachment] })]),
    { fileExporter: { exportFile } }
  );
  api.setNetwork(
    () => new Response('%PDF-'),
    '/support-attachments/attachment-1'
  );

  await pressButton('Open bill.pdf');

  expect(exportFile).toHaveBeenCalledWith(
    expect.objectContaining({
      fileName: 'bill.pdf',
      mimeType: 'application/pdf',
    })
  );
});

test('a user whose identity check failed gets responses live', async () => {
  const api = createInMemoryApi();
  api.state.user.kycState = 'rejected';
  await renderApp({ api });
  await pressButton(/^Message us/);
  await sendMessage('My passport is new.');
  api.addRoutes(defineThread([RESPONSE]));

  await publishAccountChange(api, 'support');

  expect(screen.getByText(RESPONSE.text)).toBeVisible();
});

test('an attachment is deleted from the phone once it is sent', async () => {
  const { deletedUris, services } = createFileServices();
  const { api } = await renderThread(undefined, services);
  api.addRoutes(
    defineRoute('post', '/support-cases/{id}/messages', () =>
      buildSupportMessage()
    )
  );
  await pressButton('Attach a file');
  await pressButton('Attach a file: Photos');

  await sendMessage('Here it is.');

  expect(deletedUris).toEqual([PICKED_FILE_URI]);
});
