import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useCanvas } from '../canvas-context';

/** Under five seconds, so that a late timer still loses less than that when the app is killed. */
const AUTOSAVE_INTERVAL_MS = 4000;

/** While it is mounted, the session records time and autosaves, and the screen stays awake. */
export function ForegroundSession() {
  const { sessionStore } = useCanvas();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const { enterForeground, leaveForeground, saveDraft } = sessionStore.getState();
    enterForeground();
    const intervalId = setInterval(() => saveDraft(), AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      leaveForeground();
    };
  }, [sessionStore]);

  return null;
}
