import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../viewTypes';

export function WebPage({ url, onLoad, onError }: WebPageProps) {
  return (
    <WebView
      source={{ uri: url }}
      // The library hands any URL outside this list to the system, so a page could open a
      // `curlew://` payment link. Every URL goes to the check below instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        /^(https:\/\/|about:)/.test(request.url)
      }
      setSupportMultipleWindows={false}
      incognito
      onLoad={() => onLoad()}
      onError={() => onError()}
      // The system can end the page's process, which leaves a blank view and reports no error.
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
