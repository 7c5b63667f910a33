// A deadline is a `Date.now()` value plus a duration from the server. Both ends are then on the
// phone's clock, so a wrong clock cancels out and time spent in the background counts.
import { useSyncExternalStore } from 'react';
import { formatIsoDate } from '../utils/dates';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Re-renders its component every second, so call it in the smallest one. */
export function useSecondsUntil(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000))
  );
}

/** Re-renders its component once, when the deadline passes. */
export function useHasPassed(deadlineMs: number | undefined): boolean {
  return useSyncExternalStore(
    subscribeToTicks,
    () => deadlineMs !== undefined && Date.now() >= deadlineMs
  );
}

/** Re-renders its component every minute. */
export function useMinutesSince(timestampMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.floor((Date.now() - timestampMs) / 60_000))
  );
}

/** Today's ISO calendar date in the phone's time zone. Re-renders its component when it changes. */
export function useLocalDate(): string {
  return useSyncExternalStore(subscribeToTicks, () =>
    formatIsoDate(new Date())
  );
}
