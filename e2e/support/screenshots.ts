import { expect } from '@playwright/test';
import {
  findCoveredControls,
  findLayoutDefects,
  findWcagViolations,
} from './screenChecks';

const OUTPUT_DIRECTORY = '.local/screenshots';
const LAYOUT_DELAY_MS = 300;
const TOAST_DURATION_MS = 4_000;
const DESKTOP_WIDTH = 1280;
const DEFAULT_DISPLAY = {
  width: 390,
  height: 844,
  fontScale: 1,
  colorScheme: 'dark',
};
// The last display is the default one, so a test continues on it.
const DISPLAYS = [
  { ...DEFAULT_DISPLAY, directory: '320', width: 320, height: 568 },
  { ...DEFAULT_DISPLAY, directory: 'large-text', fontScale: 2 },
  {
    ...DEFAULT_DISPLAY,
    directory: 'light',
    colorScheme: 'light',
    isWcagChecked: true,
  },
  { ...DEFAULT_DISPLAY, directory: '390', isWcagChecked: true },
];

/** The longest name and amount that every screen must fit. */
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

/**
 * Saves a screenshot for each display, and fails the test at its end for any defect found.
 * `scrollTarget` is a locator to scroll into view on each display.
 */
export async function captureScreen(page, name, scrollTarget?) {
  const defects: string[] = [];
  for (const {
    directory,
    width,
    height,
    fontScale,
    colorScheme,
    isWcagChecked,
  } of DISPLAYS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate((scale) => window.setFontScale(scale), fontScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.evaluate(() => window.scaleText());
    if (fontScale > 1 && (await page.getByRole('status').count()) > 0) {
      // A scaled toast can move from the header to a row, whose text is then new and unscaled.
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.evaluate(() => {
        window.unscaleText();
        window.scaleText();
      });
    }
    await scrollTarget?.scrollIntoViewIfNeeded();
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${directory}/${name}.png`,
    });
    const displayDefects = [
      ...(await findLayoutDefects(page)),
      ...(await findCoveredControls(page)),
      ...(isWcagChecked ? await findWcagViolations(page) : []),
    ];
    defects.push(...displayDefects.map((defect) => `${directory}: ${defect}`));
    await page.evaluate(() => window.unscaleText());
  }
  expect.soft(defects, `Defects on ${name}`).toEqual([]);
}

/** Saves the whole of a page that the server renders. */
export async function captureWebPage(page, name, width = 390) {
  await page.setViewportSize({ width, height: 844 });
  await page.waitForLoadState();
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/web/${name}.png`,
    fullPage: true,
  });
}

export function captureBackOffice(page, name) {
  return captureWebPage(page, `back-office-${name}`, DESKTOP_WIDTH);
}

/** `target` is the start of an API path, or the name of a section of `GET /home`. */
function matchRequests(target) {
  return (url) =>
    url.pathname.startsWith(`/api/v1${target}`) ||
    url.searchParams.has('sections', target);
}

export function replaceHomeSection(page, name, data) {
  return page.route(matchRequests(name), async (route) => {
    const home = await (await route.fetch()).json();
    await route.fulfill({ json: { ...home, [name]: data } });
  });
}

/** Leaves the requests for `target` pending, which shows loading states. */
export function stallRequests(page, target) {
  return page.route(matchRequests(target), () => {});
}

export function failRequests(page, target) {
  const json = {
    code: 'server_error',
    message: 'Something went wrong on our side. Try again shortly.',
  };
  return page.route(matchRequests(target), (route) =>
    route.fulfill({ status: 500, json })
  );
}

/** Keeps each toast for the length of a capture. Call it before the app opens. */
export function extendToasts(page) {
  return page.addInitScript((toastDurationMs) => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...parameters) =>
      setTimeout(
        callback,
        delayMs === toastDurationMs ? 60_000 : delayMs,
        ...parameters
      );
  }, TOAST_DURATION_MS);
}
