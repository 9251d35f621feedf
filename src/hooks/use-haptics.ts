import * as Haptics from 'expo-haptics';
import { useCallback } from 'react';
import { useSetting } from '@/store/stores';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  refusal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Returns a function that plays a haptic effect, unless haptics are off in Settings. */
export function useHaptics() {
  const isHapticsEnabled = useSetting('isHapticsEnabled');

  return useCallback(
    (effect: keyof typeof HAPTIC_EFFECTS) => {
      if (isHapticsEnabled) HAPTIC_EFFECTS[effect]();
    },
    [isHapticsEnabled],
  );
}
