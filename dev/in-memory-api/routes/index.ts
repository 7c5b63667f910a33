export { accountRoutes } from './account';
export { walletRoutes } from './wallets';
