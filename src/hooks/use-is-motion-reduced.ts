import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSetting } from '@/store/stores';

function useSystemReducedMotion(): boolean {
  // `useReducedMotion` is synchronous, but has only the value at launch.
  const [isEnabled, setIsEnabled] = useState(useReducedMotion());

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}

/** Reanimated applies the preference itself. Use this for motion that it does not drive. */
export function useIsMotionReduced(): boolean {
  const isSystemMotionReduced = useSystemReducedMotion();
  return useSetting('isReducedMotionEnabled') || isSystemMotionReduced;
}
