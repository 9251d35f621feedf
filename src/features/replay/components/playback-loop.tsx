import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useAppStatus } from '@/hooks/use-app-status';
import { useServices } from '@/services/services';
import type { PlaybackStore } from '../playback-store';

/** While mounted, advances playback on each frame. Pauses it when the app leaves the foreground. */
export function PlaybackLoop({ store }: { store: PlaybackStore }) {
  const { clock } = useServices();
  const appStatus = useAppStatus();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (appStatus !== 'active') store.getState().pausePlayback();
  }, [appStatus, store]);

  useEffect(() => {
    let previousMs = clock.getMonotonicMs();
    let requestId = requestAnimationFrame(handleFrame);

    function handleFrame(): void {
      const nowMs = clock.getMonotonicMs();
      requestId = requestAnimationFrame(handleFrame);
      store.getState().advancePlayback(nowMs - previousMs);
      previousMs = nowMs;
    }

    return () => cancelAnimationFrame(requestId);
  }, [clock, store]);

  return null;
}
