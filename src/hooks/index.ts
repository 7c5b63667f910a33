export { useAnnouncement } from './useAnnouncement';
export { useAppState } from './useAppState';
export { useHasPassed, useMinutesSince, useSecondsUntil } from './useCountdown';
export { useDebouncedValue } from './useDebouncedValue';
export { useDisclosure } from './useDisclosure';
export { useIsLargeText } from './useIsLargeText';
export { useReducedMotion } from './useReducedMotion';
export { useSchemaForm } from './useSchemaForm';
export type { SchemaForm } from './useSchemaForm';
