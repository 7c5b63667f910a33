/** Restarts the app with no connection, once it has stored the queries named in `queryNames`. */
export async function restartOffline(page, queryNames) {
  await page.waitForFunction((names) => {
    const storedText = Object.values(localStorage).join();
    return names.every((name) => storedText.includes(`["${name}"]`));
  }, queryNames);
  // Only the API is cut off, because the preview loads its bundle over the network too.
  await page.route('**/api/v1/**', (route) =>
    route.abort('internetdisconnected')
  );
  await page.reload();
}

/** Lets the next successful POST to `path` reach the server, and drops its response. */
export function dropNextResponse(page, path) {
  let isDropped = false;
  return page.route(`**/api/v1${path}`, async (route) => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    const response = await route.fetch();
    isDropped = response.ok();
    return isDropped ? route.abort() : route.fulfill({ response });
  });
}
