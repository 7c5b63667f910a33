import { Platform } from 'react-native';
import { EVENT_EMITTER_METHODS, stubNativeModule } from '../stubs';

const AVAILABLE_STATUS = 2;

function createBackgroundFetchModule() {
  return {
    ...EVENT_EMITTER_METHODS,
    configure: async (_config: object) => AVAILABLE_STATUS,
    stop: async () => true,
    finish(_taskId: string) {},
  };
}

/** react-native.config.js unlinks the library on iOS. */
export const backgroundFetchModule =
  Platform.OS === 'android'
    ? stubNativeModule('RNBackgroundFetch', createBackgroundFetchModule)
    : undefined;
