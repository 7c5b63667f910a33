import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import type { AppStateStatus } from 'react-native';
import type { SystemDialogTracker } from '../trackSystemDialogs';

function needsCover(
  appState: AppStateStatus,
  { isSystemDialogOpen, isSystemPromptOpen }: SystemDialogTracker
): boolean {
  // iOS is inactive both in the app switcher and during a prompt, but not during a picker.
  if (appState === 'inactive') {
    return !isSystemPromptOpen();
  }
  // Android is in the background during any dialog. MainActivity hides it from the app switcher.
  if (appState === 'background') {
    return Platform.OS !== 'android' || !isSystemDialogOpen();
  }
  return false;
}

/**
 * Returns whether the user has left the app, as opposed to facing one of its system dialogs. It
 * decides when the app state changes, because iOS stays inactive briefly after a prompt resolves.
 */
export function usePrivacyCover(tracker: SystemDialogTracker): boolean {
  const [isCovered, setIsCovered] = useState(() =>
    needsCover(AppState.currentState, tracker)
  );

  useEffect(() => {
    function handleChange(appState: AppStateStatus): void {
      setIsCovered(needsCover(appState, tracker));
    }
    // At launch, the app can become active between the first render and this effect.
    handleChange(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, [tracker]);

  return isCovered;
}
