export { logError } from './logger';
export { ServicesContext, useServices } from './ServicesContext';
export type * from './types';
export type * from './viewTypes';
export type * from './walletTypes';
