import { useSyncExternalStore } from 'react';
import { getSydneyDate } from '../../../utils/dates';

const POLL_INTERVAL_MS = 60_000;

function subscribeToMinutes(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Re-renders its component when the date changes in Sydney. */
export function useSydneyDate(): string {
  return useSyncExternalStore(subscribeToMinutes, getSydneyDate);
}
