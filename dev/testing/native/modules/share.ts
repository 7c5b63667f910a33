import { stubNativeModule } from '../stubs';

export const shareModule = stubNativeModule('RNShare', () => ({
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: async (_options: { url?: string; urls?: string[] }) => ({
    success: true,
    message: '',
  }),
}));
