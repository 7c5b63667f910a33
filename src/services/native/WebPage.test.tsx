import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { linkingModule } from '../../../dev/testing/native/modules/linking';
import { webViewModule } from '../../../dev/testing/native/modules/webView';
import { WebPage } from './WebPage';

const PAGE_URL = 'https://shop.example/offer';

function renderPage() {
  const handlers = {
    onLoad: jest.fn(),
    onError: jest.fn(),
    onNavigate: jest.fn(),
  };
  render(<WebPage url={PAGE_URL} {...handlers} />);
  return handlers;
}

async function emitViewEvent(handlerName, nativeEvent = {}) {
  const { props } = screen.UNSAFE_getByType('RNCWebView');
  await act(async () =>
    props[handlerName]({
      nativeEvent,
      persist() {},
      isDefaultPrevented: () => true,
    })
  );
}

test.each([
  ['https://bank.example/pay', true],
  ['http://shop.example/', false],
  ['curlew://pay/61491570156', false],
  ['intent://pay#Intent;end', false],
])('navigation to %s is allowed: %s', async (url, isAllowed) => {
  renderPage();

  await emitViewEvent('onShouldStartLoadWithRequest', {
    url,
    lockIdentifier: 1,
  });

  expect(webViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(
    isAllowed,
    1
  );
  expect(linkingModule.openURL).not.toHaveBeenCalled();
});

test('a navigation is reported before its page has loaded', async () => {
  const { onNavigate } = renderPage();

  await emitViewEvent('onLoadingStart', {
    url: 'https://curlew.test/loads/return',
  });

  expect(onNavigate).toHaveBeenCalledWith('https://curlew.test/loads/return');
});

test('a finished load is reported', async () => {
  const { onLoad } = renderPage();

  await emitViewEvent('onLoadingFinish', { url: PAGE_URL });

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('a failed load is reported', async () => {
  const { onError } = renderPage();

  await emitViewEvent('onLoadingError', { url: PAGE_URL, code: -1009 });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('a page whose process ends is reported, because its view goes blank', async () => {
  const { onError } = renderPage();

  await emitViewEvent(
    Platform.OS === 'ios'
      ? 'onContentProcessDidTerminate'
      : 'onRenderProcessGone'
  );

  expect(onError).toHaveBeenCalledTimes(1);
});
