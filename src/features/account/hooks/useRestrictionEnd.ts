import { useCurrentUser } from './useCurrentUser';

/** Returns when the restriction after a password reset ends, or null if none applies now. */
export function useRestrictionEnd(): string | null {
  const { restrictedUntil } = useCurrentUser();
  // No live event reports the end, so a cached `restrictedUntil` can be in the past.
  return restrictedUntil !== null && Date.now() < Date.parse(restrictedUntil)
    ? restrictedUntil
    : null;
}
