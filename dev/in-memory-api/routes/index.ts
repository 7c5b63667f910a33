export { accountRoutes } from './account';
export { cardRoutes } from './cards';
export { transactionRoutes } from './transactions';
export { walletRoutes } from './wallets';
