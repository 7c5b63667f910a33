import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../viewTypes';

/** A dev server's page is http, so the first page's own origin is allowed beside https. */
function isAllowedUrl(url: string, firstUrl: string): boolean {
  const firstOrigin = /^http:\/\/[^/]+\//.exec(firstUrl)?.[0];
  return (
    /^(https:\/\/|about:)/.test(url) ||
    (firstOrigin !== undefined && url.startsWith(firstOrigin))
  );
}

export function WebPage({ url, onLoad, onError, onNavigate }: WebPageProps) {
  return (
    <WebView
      source={{ uri: url }}
      // The library hands any URL outside this list to the system, so a page could open a
      // `curlew://` payment link. Every URL goes to the check below instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => isAllowedUrl(request.url, url)}
      // Android skips the check above for a POST, with which some banks end their challenge.
      onNavigationStateChange={(state) => onNavigate?.(state.url)}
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
