import { useLayoutEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { PlaybackState, PlaybackStore } from '../playback-store';

/**
 * Returns part of the playback state as a shared value, which animated styles and props follow
 * without a React render. `selectValue` must be stable.
 */
export function usePlaybackValue<Value>(
  store: PlaybackStore,
  selectValue: (state: PlaybackState) => Value,
): SharedValue<Value> {
  const sharedValue = useSharedValue(selectValue(store.getState()));

  useLayoutEffect(
    () =>
      store.subscribe((state, previousState) => {
        const value = selectValue(state);
        if (value !== selectValue(previousState)) sharedValue.set(value);
      }),
    [store, selectValue, sharedValue],
  );

  return sharedValue;
}
