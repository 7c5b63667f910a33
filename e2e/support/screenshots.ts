const OUTPUT_DIRECTORY = '.local/screenshots';
const LAYOUT_DELAY_MS = 300;
// The last size is the default one, so a test continues at it.
const PHONE_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** The longest name and amount that every screen must hold. */
export const EXTREME_USER = {
  legalName: "Alexandria Nguyễn Thị O'Brien-Smith-Featherstonehaugh",
  balances: { AUD: '98765.43', IDR: '125000000', VND: '98000000' },
};

export const EXTREME_PURCHASE = {
  localAmount: '125000000',
  localCurrency: 'IDR',
  billingAmount: '9885.10',
  merchant: {
    name: 'Ubud Hanging Gardens Wellness Resort and Private Villas',
    city: 'Kabupaten Gianyar',
    country: 'ID',
    mcc: '7011',
  },
};

export const TYPICAL_USER = {
  balances: { AUD: '1240.50', JPY: '86400', EUR: '310' },
};

export async function captureScreen(page, name) {
  for (const size of PHONE_SIZES) {
    await page.setViewportSize(size);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${size.width}/${name}.png`,
    });
  }
}

function matchApiPath(path) {
  return (url) => url.pathname.startsWith(`/api/v1${path}`);
}

/** Leaves requests to `path` and below unanswered, which shows loading states. */
export function stallRequests(page, path) {
  return page.route(matchApiPath(path), () => {});
}

export function failRequests(page, path) {
  const json = {
    code: 'server_error',
    message: 'Something went wrong on our side. Try again shortly.',
  };
  return page.route(matchApiPath(path), (route) =>
    route.fulfill({ status: 500, json })
  );
}
