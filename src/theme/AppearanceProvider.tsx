import { useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { logError, useServices } from '../services';
import type { Appearance } from '../services';
import { createRequiredContext } from '../utils/createRequiredContext';
import { ThemeContext, themes } from './themes';

// A setting of the phone, so it is stored outside the session and outlasts a sign-out.
const STORAGE_KEY = 'appearance';
const DEFAULT_APPEARANCE = 'dark';

export const APPEARANCES = ['dark', 'light', 'system'] as const;

interface AppearanceSetting {
  appearance: Appearance;
  /** Applies `appearance` once it is stored, and rejects if it cannot be stored. */
  saveAppearance(appearance: Appearance): Promise<void>;
}

const [AppearanceContext, useAppearance] =
  createRequiredContext<AppearanceSetting>('AppearanceContext');

export { useAppearance };

/** Supplies the theme. A change renders `children` again without remounting them. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { appearanceController, cacheStore, errorReporter } = useServices();
  const [storedAppearance, setStoredAppearance] = useState<Appearance>();
  const appearance = storedAppearance ?? DEFAULT_APPEARANCE;
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  useEffect(() => {
    cacheStore.getItem(STORAGE_KEY).then(
      (storedValue) =>
        setStoredAppearance(
          APPEARANCES.find((value) => value === storedValue) ??
            DEFAULT_APPEARANCE
        ),
      (error) => logError(errorReporter, 'restoreAppearance', error)
    );
  }, [cacheStore, errorReporter]);

  // The native code starts dark. Android can recreate its activity in the stored appearance.
  useEffect(() => {
    if (storedAppearance) {
      appearanceController.applyAppearance(storedAppearance);
    }
  }, [storedAppearance, appearanceController]);

  async function saveAppearance(newAppearance: Appearance): Promise<void> {
    await cacheStore.setItem(STORAGE_KEY, newAppearance);
    setStoredAppearance(newAppearance);
  }

  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return (
    <AppearanceContext value={{ appearance, saveAppearance }}>
      <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>
    </AppearanceContext>
  );
}
