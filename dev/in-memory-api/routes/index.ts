export { accountRoutes } from './account';
export { cardRoutes } from './cards';
export { cashbackRoutes } from './cashback';
export { transactionRoutes } from './transactions';
export { walletRoutes } from './wallets';
