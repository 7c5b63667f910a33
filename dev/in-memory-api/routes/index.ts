export { accountRoutes } from './account';
export { cardRoutes } from './cards';
export { cashbackRoutes } from './cashback';
export { loadRoutes } from './loads';
export { notificationRoutes } from './notifications';
export { transactionRoutes } from './transactions';
export { walletRoutes } from './wallets';
