import { REQUEST_TIMEOUT_MS } from '../../../api/transport';

/**
 * Sends a request that has no body. React Native's `fetch` resolves through `setTimeout`, which
 * Android pauses while the activity is in the background. This timeout is native.
 */
export function fetchWithoutTimers(request: Request): Promise<Response> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    request.headers.forEach((value: string, name: string) =>
      xhr.setRequestHeader(name, value)
    );
    xhr.timeout = REQUEST_TIMEOUT_MS;
    xhr.onload = () => {
      const contentType = xhr.getResponseHeader('Content-Type') ?? '';
      resolve(
        new Response(xhr.responseText, {
          status: xhr.status,
          headers: { 'Content-Type': contentType },
        })
      );
    };
    xhr.onerror = reject;
    xhr.ontimeout = reject;
    xhr.send();
  });
}
