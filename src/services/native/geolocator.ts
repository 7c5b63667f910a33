import Geolocation from '@react-native-community/geolocation';
import type { Geolocator } from '../types';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 15_000,
  maximumAge: 10 * 60_000,
};

export function createGeolocator(): Geolocator {
  // PermissionRequester has already asked, for coarse location only.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
  });
  return {
    getCoarsePosition: () =>
      new Promise((resolve, reject) =>
        Geolocation.getCurrentPosition(
          ({ coords: { latitude, longitude } }) =>
            resolve({ latitude, longitude }),
          reject,
          POSITION_OPTIONS
        )
      ),
  };
}
