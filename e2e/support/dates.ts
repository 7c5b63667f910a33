import { setTimeout } from 'node:timers/promises';
import { test } from '@playwright/test';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns a UTC date, which is up to a day from a destination's. Tests allow two days' margin. */
export function getDateAfter(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function formatSydneyDate(timestampMs) {
  return new Date(timestampMs).toLocaleDateString('en-CA', {
    timeZone: 'Australia/Sydney',
  });
}

/** Delays a test that reads "today" or "this month" if it could run across midnight in Sydney. */
export async function avoidSydneyMidnight() {
  const { timeout } = test.info();
  if (formatSydneyDate(Date.now()) !== formatSydneyDate(Date.now() + timeout)) {
    test.setTimeout(2 * timeout);
    await setTimeout(timeout);
  }
}
