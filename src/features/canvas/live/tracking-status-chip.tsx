import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/icon';
import type { TrackingStatus } from '@/models/tracking';
import { useLiveStore } from '../canvas-context';
import { StatusPill } from '../controls/status-pill';

const STATUS_ICONS: Record<TrackingStatus, IconName> = {
  tracking: 'scan-outline',
  unstable: 'pulse-outline',
  lost: 'search-outline',
};

/** Shows nothing while no tracker is reporting. */
export function TrackingStatusChip() {
  const { t } = useTranslation();
  const status = useLiveStore((state) => state.status);
  if (!status) return null;

  const label = t(`live.status.${status}`);
  return (
    <StatusPill
      icon={STATUS_ICONS[status]}
      label={label}
      accessibilityLabel={t('live.statusLabel', { status: label })}
    />
  );
}
