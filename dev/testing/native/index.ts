export { mockServer } from './modules/networking';
export * from './stubs';
