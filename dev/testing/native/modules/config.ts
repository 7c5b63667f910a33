import { stubNativeModule } from '../stubs';

stubNativeModule('RNCConfigModule', () => ({
  getConfig: () => ({ config: { API_URL: 'https://curlew.test/api/v1' } }),
}));
