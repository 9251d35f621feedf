import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/icon';
import type { TrackingStatus } from '@/models/tracking';
import { useLiveStore, useSessionStore } from '../canvas-context';
import { StatusPill } from '../controls/status-pill';
import { selectSheetStatus } from './live-store';

const STATUS_ICONS: Record<TrackingStatus | 'manual', IconName> = {
  tracking: 'scan-outline',
  unstable: 'pulse-outline',
  lost: 'search-outline',
  manual: 'crop-outline',
};

/** Shows nothing in Static, or before the tracker's first report. */
export function TrackingStatusChip() {
  const { t } = useTranslation();
  const status = useLiveStore(selectSheetStatus);
  const isLive = useSessionStore((state) => state.mode === 'live');
  if (!isLive || !status) return null;

  const label = t(`live.status.${status}`);
  return (
    <StatusPill
      icon={STATUS_ICONS[status]}
      label={label}
      accessibilityLabel={t('live.statusLabel', { status: label })}
    />
  );
}
