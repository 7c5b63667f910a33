export { buildPage } from '../in-memory-api/buildPage';
export { createInMemoryApi } from '../in-memory-api/createInMemoryApi';
export * from '../in-memory-api/defineRoute';
export { advanceTime, openTab, pressButton, typeText } from './interactions';
export { publishAccountChange, sendLiveEvent } from './liveEvents';
export * from './network';
export { renderApp } from './renderApp';
export { readStoredText, waitForCacheWrite } from './storage';
