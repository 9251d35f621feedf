import { useReducedMotion } from 'react-native-reanimated';
import { useSetting } from '@/store/stores';

/** Reanimated applies the preference itself. Use this for motion that it does not drive. */
export function useIsMotionReduced(): boolean {
  const isSystemMotionReduced = useReducedMotion();
  return useSetting('isReducedMotionEnabled') || isSystemMotionReduced;
}
