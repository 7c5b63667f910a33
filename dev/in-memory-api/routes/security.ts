import { defineRoute } from '../defineRoute';

export const EMERGENCY_CODE = '7K2M-93QX-4HTB-W8RC-5ZNA';
const FREEZE_PAGE_URL = 'https://curlew.test/freeze';

export const securityRoutes = [
  defineRoute('get', '/devices', ({ state }) => [
    {
      id: 'device-1',
      name: 'Test phone',
      isCurrent: true,
      hasBiometricKey: false,
      lastActiveAt: state.user.createdAt,
      createdAt: state.user.createdAt,
    },
  ]),
  defineRoute('delete', '/devices/{id}', () => {}),
  defineRoute('get', '/me/emergency-code', () => ({
    state: 'not_issued' as const,
    pageUrl: FREEZE_PAGE_URL,
    issuedAt: null,
    usedAt: null,
  })),
  defineRoute('post', '/me/emergency-code/confirm', () => {}),
  defineRoute('post', '/me/emergency-code', () => ({
    code: EMERGENCY_CODE,
    pageUrl: FREEZE_PAGE_URL,
  })),
];
