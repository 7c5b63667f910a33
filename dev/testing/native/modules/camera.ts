import { stubNativeModule } from '../stubs';

// The library looks this up when its view loads. Scanning calls none of its methods.
stubNativeModule('RNCameraKitModule', () => ({}));
