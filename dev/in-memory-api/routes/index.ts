export { accountRoutes } from './account';
export { cardRoutes } from './cards';
export { walletRoutes } from './wallets';
