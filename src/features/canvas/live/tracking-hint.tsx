import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/services/services';
import { useControlsStore, useLiveStore } from '../canvas-context';
import { StatusPill } from '../controls/status-pill';

/** A status must last this long to get a hint, so a passing hand gets none. */
const HINT_DELAY_MS = 1200;
/** A hint stays this long even if tracking resumes, so a changing status cannot make it flicker. */
const HINT_DURATION_MS = 4000;
const MIN_REPEAT_INTERVAL_MS = 120_000;

type HintedStatus = 'unstable' | 'lost';

function useHintedStatus(): HintedStatus | null {
  const { clock } = useServices();
  const status = useLiveStore((state) => (state.hasManualCorners ? null : state.status));
  const isCovered = useControlsStore((state) => state.sheet !== null);
  const [hintedStatus, setHintedStatus] = useState<HintedStatus | null>(null);
  const lastHintMs = useRef({ unstable: -Infinity, lost: -Infinity });

  useEffect(() => {
    if (hintedStatus || isCovered || (status !== 'unstable' && status !== 'lost')) return;
    if (clock.getMonotonicMs() - lastHintMs.current[status] < MIN_REPEAT_INTERVAL_MS) return;
    const timeoutId = setTimeout(() => {
      lastHintMs.current[status] = clock.getMonotonicMs();
      setHintedStatus(status);
    }, HINT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [clock, hintedStatus, isCovered, status]);

  useEffect(() => {
    if (!hintedStatus) return;
    const timeoutId = setTimeout(() => setHintedStatus(null), HINT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [hintedStatus]);

  return status === null ? null : hintedStatus;
}

/** Brief advice for a sheet that is Unstable or Lost. */
export function TrackingHint() {
  const { t } = useTranslation();
  const hintedStatus = useHintedStatus();
  const hint = hintedStatus ? t(`live.hints.${hintedStatus}`) : undefined;
  useAnnouncement(hint);

  return hint ? <StatusPill isMultiline icon="bulb-outline" label={hint} /> : null;
}
