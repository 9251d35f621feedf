import { useTranslation } from 'react-i18next';
import { SwatchRow } from '@/components/swatch-row';
import { ComparisonCard } from './comparison-card';

/** Half of the narrowest screen fits this many swatches, and two such rows fit a layer's six. */
const SWATCHES_PER_ROW = 3;

export function ColorsCard({ title, colors }: { title: string; colors: readonly string[] }) {
  const { t } = useTranslation();
  if (colors.length === 0) return <ComparisonCard title={title} message={t('compare.noColors')} />;

  return (
    <ComparisonCard title={title}>
      <SwatchRow colors={colors.slice(0, SWATCHES_PER_ROW)} />
      {colors.length > SWATCHES_PER_ROW && <SwatchRow colors={colors.slice(SWATCHES_PER_ROW)} />}
    </ComparisonCard>
  );
}
