import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { LayerEntry } from '@/db/keys';
import { useEntryNavigation } from '@/hooks/use-entry-navigation';
import { usePageRecords } from '@/hooks/use-page-records';
import type { Layer } from '@/models/layer';
import { PageCard } from './page-card';
import { UnreadablePageCard } from './unreadable-page-card';

type PageRowProps = { entry: LayerEntry; today: Date; onDiscardDraft(draftLayer: Layer): void };

/** Reads the page of `entry`, and chooses its card and what the card opens. */
export const PageRow = memo(function PageRow({ entry, today, onDiscardDraft }: PageRowProps) {
  const navigation = useNavigation();
  const { showDraft } = useEntryNavigation();
  const { page, layers, previewLayers, hasCompleteLayer, hasDraft } = usePageRecords(entry.pageId);
  const layer = layers.find(({ id }) => id === entry.id) ?? layers.at(-1);

  function showPageDetail(): void {
    navigation.navigate('PageDetail', { pageId: entry.pageId });
  }

  if (!page || !layer) return <UnreadablePageCard entry={entry} onPress={showPageDetail} />;

  return (
    <PageCard
      page={page}
      layer={layer}
      previewLayers={previewLayers}
      hasDraft={hasDraft}
      today={today}
      onPress={hasCompleteLayer ? showPageDetail : () => showDraft(layer.id)}
      onDiscard={hasCompleteLayer ? undefined : () => onDiscardDraft(layer)}
    />
  );
});
