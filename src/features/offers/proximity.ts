import type { Coordinates } from '../../services';

// Two decimal places of a degree are about 1 km.
const COORDINATE_DECIMAL_PLACES = 2;
const METRES_PER_KILOMETRE = 1000;

/** Returns the `near` parameter, rounded so that it identifies a suburb and not an address. */
export function coarsenPosition({ latitude, longitude }: Coordinates): string {
  return [latitude, longitude]
    .map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_PLACES))
    .join(',');
}

/** Returns at least 1, because a coarsened position cannot measure a shorter distance. */
export function roundToKilometres(metres: number): number {
  return Math.max(1, Math.round(metres / METRES_PER_KILOMETRE));
}
