import { useTranslation } from 'react-i18next';

const BYTES_PER_KILOBYTE = 1e3;
const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

/** Returns a function that formats a size in decimal units, as iOS and Android do. It rounds up. */
export function useFileSizeFormat() {
  const { t } = useTranslation();

  return function formatFileSize(byteCount: number): string {
    if (byteCount < BYTES_PER_MEGABYTE) {
      return t('backup.sizes.kilobytes', { value: Math.ceil(byteCount / BYTES_PER_KILOBYTE) });
    }
    if (byteCount < BYTES_PER_GIGABYTE) {
      return t('backup.sizes.megabytes', { value: Math.ceil(byteCount / BYTES_PER_MEGABYTE) });
    }
    const tenthCount = Math.ceil((byteCount * 10) / BYTES_PER_GIGABYTE);
    return t('backup.sizes.gigabytes', { value: tenthCount / 10 });
  };
}
