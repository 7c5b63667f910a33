import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SCRIPTED_NOTIFICATIONS } from '../../../../dev/stand-ins/scriptedPushService';
import { createInMemoryApi } from '../../../../dev/testing';
import { signInWithCode } from '../../../../dev/testing/authentication';
import {
  TASK_ID,
  respondToPolls,
} from '../../../../dev/testing/native/androidPolling';
import { startHeadlessTask } from '../../../../dev/testing/native/modules/headlessTasks';
import { notificationModule } from '../../../../dev/testing/native/modules/localNotifications';
import { startApp } from '../../../../dev/testing/native/startApp';

test('a notification that is polled while the app is closed opens its subject from a cold start', async () => {
  const api = createInMemoryApi();
  await startApp(api);
  await signInWithCode('mia@example.com');
  screen.unmount();
  respondToPolls(SCRIPTED_NOTIFICATIONS.cardReady);
  AppState.currentState = 'background';
  await startHeadlessTask('BackgroundFetch', { taskId: TASK_ID });
  const [notification] = notificationModule.displayNotification.mock.lastCall;
  notificationModule.getInitialNotification.mockResolvedValue({ notification });
  AppState.currentState = 'active';

  await startApp(api);

  expect(await screen.findByText('Freeze card')).toBeOnTheScreen();
});
