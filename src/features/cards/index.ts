export { VirtualCardRow } from './components/VirtualCardRow';
export { useAllowDccOnce } from './hooks/useAllowDccOnce';
export { useCards } from './hooks/useCards';
export { useSetCardFrozen } from './hooks/useSetCardFrozen';
