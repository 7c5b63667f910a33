import { DeviceEventEmitter, NativeModules } from 'react-native';

/** The methods that NativeEventEmitter needs of a module that emits events. */
export const EVENT_EMITTER_METHODS = {
  addListener() {},
  removeListeners() {},
};

/**
 * Registers the native module `name`, for NativeModules and TurboModuleRegistry. Each method is a
 * Jest mock. `createModule` runs again before each test, which resets its state and any override.
 */
export function stubNativeModule<Module extends object>(
  name: string,
  createModule: () => Module
): jest.Mocked<Module> {
  const stub: Record<string, unknown> = {};

  function resetStub(): void {
    for (const [key, value] of Object.entries(createModule())) {
      if (typeof value === 'function') {
        // A library can keep a reference to a method, so its mock is reused.
        const method = (stub[key] ??= jest.fn()) as jest.Mock;
        method.mockReset().mockImplementation(value);
      } else {
        stub[key] = value;
      }
    }
  }

  resetStub();
  beforeEach(resetStub);
  NativeModules[name] = stub;
  return stub as jest.Mocked<Module>;
}

export function emitNativeEvent(eventName: string, payload?: unknown): void {
  DeviceEventEmitter.emit(eventName, payload);
}

/** Returns the error with which React Native rejects when native code calls `reject`. */
export function buildNativeError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}

/** The implementation of a native method that never responds. */
export function hangForever(): Promise<never> {
  return new Promise(() => {});
}

/** Advances the fake clock by `durationMs`, and rejects if `promise` is then still pending. */
export async function settlePromise<Value>(
  promise: Promise<Value>,
  durationMs = 100
): Promise<Value> {
  // The caller handles a rejection, but only after the clock has advanced.
  promise.catch(() => {});
  await jest.advanceTimersByTimeAsync(durationMs);
  return Promise.race([
    promise,
    Promise.reject(new Error(`The promise is pending after ${durationMs} ms.`)),
  ]);
}
