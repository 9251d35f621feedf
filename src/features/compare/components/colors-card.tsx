import { useTranslation } from 'react-i18next';
import { ComparisonCard } from '@/components/comparison-card';
import { SwatchRow } from '@/components/swatch-row';
import { useColorLabel } from '@/hooks/use-color-label';

export function ColorsCard({ title, colors }: { title: string; colors: readonly string[] }) {
  const { t } = useTranslation();
  const getColorLabel = useColorLabel();

  return (
    <ComparisonCard
      title={title}
      contentLabels={colors.map(getColorLabel)}
      placeholder={t('compare.noColors')}
    >
      <SwatchRow colors={colors} isDecorative />
    </ComparisonCard>
  );
}
