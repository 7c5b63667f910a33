export { useAnnouncement } from './useAnnouncement';
export { useAppState } from './useAppState';
export { useCaptureBlock } from './useCaptureBlock';
export {
  useHasPassed,
  useLocalDate,
  useMinutesSince,
  useSecondsUntil,
} from './useCountdown';
export { LockOverlayContext, useHasLockOverlay } from './useLockOverlay';
export { useDebouncedValue } from './useDebouncedValue';
export { useDisclosure } from './useDisclosure';
export { useErrorAfterTyping } from './useErrorAfterTyping';
export { useHaptic } from './useHaptic';
export { useIsLargeText } from './useIsLargeText';
export { useReducedMotion } from './useReducedMotion';
export { useSchemaForm } from './useSchemaForm';
export type { SchemaForm } from './useSchemaForm';
export { useScreenMessage } from './useScreenMessage';
export { useStoredValue } from './useStoredValue';
export { SetToastContext, useToast } from './useToast';
export type { Toast } from './useToast';
