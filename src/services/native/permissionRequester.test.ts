import { Platform } from 'react-native';
import { buildNativeError } from '../../../dev/testing/native';
import { permissionsModule } from '../../../dev/testing/native/modules/permissions';
import { permissionRequester } from './permissionRequester';

test.each([
  ['camera', { ios: 'CAMERA', android: 'CAMERA' }],
  ['contacts', { ios: 'CONTACTS', android: 'READ_CONTACTS' }],
  [
    'location',
    { ios: 'LOCATION_WHEN_IN_USE', android: 'ACCESS_COARSE_LOCATION' },
  ],
])(
  "%s requests the platform's narrowest permission",
  async (name, expected) => {
    await permissionRequester.requestPermission(name);

    expect(permissionsModule.request).toHaveBeenCalledWith(
      `${Platform.OS}.permission.${expected[Platform.OS]}`
    );
  }
);

test.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('the status %s resolves to %s', async (status, expected) => {
  permissionsModule.request.mockResolvedValue(status);

  expect(await permissionRequester.requestPermission('contacts')).toBe(
    expected
  );
});

test('a failed request rejects, and is not taken for a denial', async () => {
  const error = buildNativeError('E_INVALID_ACTIVITY');
  permissionsModule.request.mockRejectedValue(error);

  await expect(permissionRequester.requestPermission('camera')).rejects.toBe(
    error
  );
});
