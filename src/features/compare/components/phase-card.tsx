import { useTranslation } from 'react-i18next';
import { FeelingCard } from '@/components/entry-fields/feeling-card';
import type { Layer } from '@/models/layer';

export const PHASES = ['before', 'after'] as const;

type PhaseCardProps = { title: string; layer: Layer; phase: (typeof PHASES)[number] };

/** A layer's feelings and intensity, before or after drawing. */
export function PhaseCard({ title, layer, phase }: PhaseCardProps) {
  const { t } = useTranslation();
  const feelingIds = phase === 'before' ? layer.feelingsBefore : layer.feelingsAfter;
  const intensity = phase === 'before' ? layer.intensityBefore : layer.intensityAfter;

  return (
    <FeelingCard
      title={title}
      feelingIds={feelingIds}
      intensity={intensity}
      placeholder={t('compare.noFeeling')}
    />
  );
}
