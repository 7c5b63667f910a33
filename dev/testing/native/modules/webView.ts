import { stubNativeModule } from '../stubs';

export const webViewModule = stubNativeModule('RNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier(_shouldStart: boolean, _lockId: number) {},
}));
