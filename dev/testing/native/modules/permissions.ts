import { stubNativeModule } from '../stubs';

export const permissionsModule = stubNativeModule('RNPermissions', () => ({
  request: async (_permission: string) => 'granted',
  openSettings: async () => {},
}));
