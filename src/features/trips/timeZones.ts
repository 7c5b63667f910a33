import type { Option } from '../../components';
import type { Destination } from './types';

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
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

export function listTimeZoneOptions(
  destinations: readonly Destination[],
  countries: readonly string[]
): Option<string>[] {
  return selectDestinations(destinations, countries).flatMap(
    ({ name, timeZones }) =>
      timeZones.map((timeZone) => ({
        value: timeZone,
        label: formatTimeZone(timeZone),
        description: name,
      }))
  );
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
