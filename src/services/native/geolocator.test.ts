import { settlePromise } from '../../../dev/testing/native';
import { geolocationModule } from '../../../dev/testing/native/modules/geolocation';
import { createGeolocator } from './geolocator';

test('a position keeps only its latitude and longitude', async () => {
  const coords = { latitude: -33.87, longitude: 151.21, accuracy: 2000 };
  geolocationModule.getCurrentPosition.mockImplementation((_, onSuccess) =>
    onSuccess({ coords })
  );

  expect(await createGeolocator().getCoarsePosition()).toEqual({
    latitude: -33.87,
    longitude: 151.21,
  });
});

test('the library does not prompt for the precise location', () => {
  createGeolocator();

  expect(geolocationModule.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true })
  );
});

test('location services that are off reject', async () => {
  geolocationModule.getCurrentPosition.mockImplementation((_, __, onError) =>
    onError({ code: 2, message: 'No location provider available.' })
  );

  await expect(createGeolocator().getCoarsePosition()).rejects.toMatchObject({
    code: 2,
  });
});

test('a search that finds no position rejects within 15 seconds', async () => {
  const position = createGeolocator().getCoarsePosition();

  await expect(settlePromise(position, 15_000)).rejects.toMatchObject({
    code: 3,
  });
});
