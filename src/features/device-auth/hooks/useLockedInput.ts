import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

function exitApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/** While `isLocked`, keeps the keyboard and Android's Back from reaching the screen behind the lock. */
export function useLockedInput(isLocked: boolean): void {
  useEffect(() => {
    if (!isLocked) {
      return;
    }
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      exitApp
    );
    return () => subscription.remove();
  }, [isLocked]);
}
