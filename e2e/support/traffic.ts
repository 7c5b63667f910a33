// Longer than the app's invalidation window, and than the second between its cache writes.
const IDLE_DURATION_MS = 1_500;

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Runs `performAction`, and returns the API requests that finish before the page is idle. */
export async function recordRequests(page, performAction) {
  const requests = [];
  function recordRequest(request) {
    if (request.url().includes('/api/v1/')) {
      requests.push(request);
    }
  }
  page.on('requestfinished', recordRequest);
  await performAction();
  let requestCount;
  do {
    requestCount = requests.length;
    await page.waitForTimeout(IDLE_DURATION_MS);
  } while (requests.length > requestCount);
  page.off('requestfinished', recordRequest);
  return requests;
}

/** Counts `requests`, and their response bodies as sent. */
export async function summarizeRequests(requests) {
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const byteCount = sumValues(sizes.map((size) => size.responseBodySize));
  return { requestCount: requests.length, byteCount };
}
