import { useEffect } from 'react';
import { useServices } from '../services';
import type { Haptic } from '../services';

/** Plays `haptic` when the caller mounts with it, and each time that it changes. */
export function useHaptic(haptic: Haptic | undefined): void {
  const { hapticPlayer } = useServices();
  useEffect(() => {
    if (haptic !== undefined) {
      hapticPlayer.playHaptic(haptic);
    }
  }, [haptic, hapticPlayer]);
}
