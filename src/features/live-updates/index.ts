export { useLiveUpdates } from './hooks/useLiveUpdates';
