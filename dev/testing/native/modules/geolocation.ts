import { EVENT_EMITTER_METHODS, stubNativeModule } from '../stubs';

type Callback = (result: object) => void;

export const geolocationModule = stubNativeModule('RNCGeolocation', () => ({
  ...EVENT_EMITTER_METHODS,
  setConfiguration(_configuration: object) {},
  /** Never finds a position. Like both platforms' code, it gives up after `timeout`. */
  getCurrentPosition(
    { timeout }: { timeout: number },
    _onSuccess: Callback,
    onError: Callback
  ) {
    setTimeout(() => onError({ code: 3, message: 'Timed out' }), timeout);
  },
}));
