import { useTranslation } from 'react-i18next';
import { SWATCHES } from '@/models/swatches';

/** Returns a function that gives a swatch's name, and the hex code of any other colour. */
export function useColorLabel() {
  const { t } = useTranslation();

  return function getColorLabel(color: string): string {
    const swatch = SWATCHES.find((candidate) => candidate.color === color);
    return swatch ? t(`reflectionFields.swatches.${swatch.id}`) : color.toUpperCase();
  };
}
