import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';

/** Returns "40 sec" below a minute, and otherwise the nearest minute: "12 min" or "1 hr 5 min". */
export function formatDurationText(durationSec: number, t: TFunction): string {
  if (durationSec < secondsInMinute) {
    return t('pageDetail.duration.seconds', { seconds: durationSec });
  }
  const totalMinutes = Math.round(durationSec / secondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return t('pageDetail.duration.minutes', { minutes });
  if (minutes === 0) return t('pageDetail.duration.hours', { hours });
  return t('pageDetail.duration.hoursAndMinutes', { hours, minutes });
}
