/** The scheme that Info.plist and AndroidManifest.xml register. */
export const DEEP_LINK_PREFIX = 'curlew://';
