import { stubNativeModule } from '../stubs';

export const contactsModule = stubNativeModule('RCTContacts', () => ({
  getAllWithoutPhotos: async (): Promise<object[]> => [],
}));
