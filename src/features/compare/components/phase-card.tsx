import { useTranslation } from 'react-i18next';
import { FeelingCard } from '@/components/entry-fields/feeling-card';
import type { Layer } from '@/models/layer';
import { ComparisonCard } from './comparison-card';

export const PHASES = ['before', 'after'] as const;

type PhaseCardProps = { title: string; layer: Layer; phase: (typeof PHASES)[number] };

/** A layer's feelings and intensity, before or after drawing. */
export function PhaseCard({ title, layer, phase }: PhaseCardProps) {
  const { t } = useTranslation();
  const feelingIds = phase === 'before' ? layer.feelingsBefore : layer.feelingsAfter;
  const intensity = phase === 'before' ? layer.intensityBefore : layer.intensityAfter;

  if (feelingIds.length === 0 && intensity === undefined) {
    return <ComparisonCard title={title} message={t('compare.noFeeling')} />;
  }
  return <FeelingCard title={title} feelingIds={feelingIds} intensity={intensity} />;
}
