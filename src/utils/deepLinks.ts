/** The scheme that Info.plist and AndroidManifest.xml register. */
export const DEEP_LINK_PREFIX = 'curlew://';

const LINK_PARAMETER = /^(amount|currency)=/;

/** Returns the address of the web page or https link `path`, on the server of `apiUrl`. */
export function buildPublicUrl(apiUrl: string, path: string): string {
  return `${apiUrl.replace(/\/api\/v1$/, '')}/${path}`;
}

/**
 * Returns the path and query of `url`, or null unless it is one of the app's own links. It drops
 * the fragment and tracking parameters that messaging apps append.
 */
export function getLinkPath(url: string, apiUrl: string): string | null {
  const prefix = [DEEP_LINK_PREFIX, buildPublicUrl(apiUrl, '')].find(
    (candidate) => url.startsWith(candidate)
  );
  if (prefix === undefined) {
    return null;
  }
  const [path = '', ...parameters] = url.slice(prefix.length).split(/[?&#]/);
  const query = parameters
    .filter((parameter) => LINK_PARAMETER.test(parameter))
    .join('&');
  return query ? `${path}?${query}` : path;
}
