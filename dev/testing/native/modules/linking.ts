import { Platform } from 'react-native';
import { EVENT_EMITTER_METHODS, stubNativeModule } from '../stubs';

export const linkingModule = stubNativeModule(
  Platform.OS === 'ios' ? 'LinkingManager' : 'IntentAndroid',
  () => ({
    ...EVENT_EMITTER_METHODS,
    getInitialURL: async (): Promise<string | null> => null,
    openURL: async (_url: string) => {},
    openSettings: async () => {},
  })
);
