import { memo } from 'react';
import type { LayerEntry } from '@/db/keys';
import { usePageRecords } from '@/hooks/use-page-records';
import type { Layer } from '@/models/layer';
import type { SearchCriteria } from '../search/find-entries';
import { PageCard } from './page-card';
import { UnreadablePageCard } from './unreadable-page-card';
import { useOpenPage } from './use-open-page';

type PageRowProps = {
  entry: LayerEntry;
  today: Date;
  criteria: SearchCriteria;
  onDiscardDraft?(draftLayer: Layer): void;
};

/** Reads the page of `entry`, and chooses its card. */
export const PageRow = memo(function PageRow({
  entry,
  onDiscardDraft,
  ...cardProps
}: PageRowProps) {
  const openPage = useOpenPage();
  const { page, layers, previewLayers, hasCompleteLayer, hasDraft } = usePageRecords(entry.pageId);
  const layer = layers.find(({ id }) => id === entry.id) ?? layers.at(-1);

  if (!page || !layer) {
    return <UnreadablePageCard entry={entry} onPress={() => openPage(entry.pageId)} />;
  }
  return (
    <PageCard
      page={page}
      layer={layer}
      previewLayers={previewLayers}
      hasDraft={hasDraft}
      onPress={() => openPage(page.id)}
      onDiscard={onDiscardDraft && !hasCompleteLayer ? () => onDiscardDraft(layer) : undefined}
      {...cardProps}
    />
  );
});
