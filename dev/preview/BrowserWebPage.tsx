import { useEffect, useRef } from 'react';
import { useIsOffline } from '../../src/api';
import type { WebPageProps } from '../../src/services';
import { WebPageStandIn } from '../stand-ins/WebPageStandIn';

const DEV_PAGE_PATTERN = /^http:\/\/localhost:\d+\/dev\//;

/** A page of the dev server reports its last navigation as the message `{navigationUrl}`. */
function DevPageFrame({ url, onLoad, onNavigate }: WebPageProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent): void {
      if (source === frame.current?.contentWindow) {
        onNavigate?.(data.navigationUrl);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onNavigate]);

  return (
    <iframe
      ref={frame}
      className="web-page"
      title="Web page"
      src={url}
      onLoad={onLoad}
    />
  );
}

/** Shows the dev server's pages, such as the fake bank's. Other sites forbid frames. */
export function BrowserWebPage(props: WebPageProps) {
  const canFrame = !useIsOffline() && DEV_PAGE_PATTERN.test(props.url);
  return canFrame ? <DevPageFrame {...props} /> : <WebPageStandIn {...props} />;
}
