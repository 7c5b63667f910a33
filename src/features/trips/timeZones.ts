import type { Option } from '../../components';
import { i18n } from '../../i18n';
import type { Destination, Trip } from './types';

const BALI_TIME_ZONE = 'Asia/Makassar';

function selectDestinations(
  destinations: readonly Destination[],
  countries: readonly string[]
): Destination[] {
  return countries.flatMap((country) =>
    destinations.filter((destination) => destination.country === country)
  );
}

/** Formats "America/New_York" as "New York". */
function formatTimeZone(timeZone: string): string {
  if (timeZone === BALI_TIME_ZONE) {
    return i18n.t('form.bali', { ns: 'trips' });
  }
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

export function listTimeZoneOptions(
  destinations: readonly Destination[],
  countries: readonly string[]
): Option<string>[] {
  const options = selectDestinations(destinations, countries).flatMap(
    ({ name, timeZones }) =>
      timeZones.map((timeZone) => ({
        value: timeZone,
        label: formatTimeZone(timeZone),
        description: name,
      }))
  );
  // Two countries can share a zone, as Kosovo and Serbia do.
  return [...new Map(options.map((option) => [option.value, option])).values()];
}

/** Keeps `timeZone` while one of `countries` uses it, else returns the first country's default. */
export function resolveTimeZone(
  destinations: readonly Destination[],
  countries: readonly string[],
  timeZone: string
): string {
  const selectedDestinations = selectDestinations(destinations, countries);
  return selectedDestinations.some(({ timeZones }) =>
    timeZones.includes(timeZone)
  )
    ? timeZone
    : (selectedDestinations[0]?.defaultTimeZone ?? '');
}

/** Returns whether `trip` spans several zones, and does not yet follow `timeZone` among them. */
export function isUnreportedTimeZone(trip: Trip, timeZone: string): boolean {
  const tripTimeZones = trip.destinations.flatMap(({ timeZones }) => timeZones);
  return (
    tripTimeZones.length > 1 &&
    tripTimeZones.includes(timeZone) &&
    timeZone !== trip.phoneTimeZone
  );
}
