import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns the system's Reduce Motion setting, and true until that is known. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}
