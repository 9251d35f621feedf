import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DraftDiscardConfirmation } from '@/components/draft-discard-confirmation';
import { IconButton } from '@/components/icon-button';
import { Typography } from '@/components/typography';
import { useEntryNavigation } from '@/hooks/use-entry-navigation';
import type { Layer } from '@/models/layer';
import { LayerCardHeader } from './layer-card-header';
import { LayerFeelings } from './layer-feelings';

export function DraftCard({ layer, layerNumber }: { layer: Layer; layerNumber: number }) {
  const { t } = useTranslation();
  const { showDraft } = useEntryNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Card>
      <LayerCardHeader layer={layer} layerNumber={layerNumber}>
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          accessibilityLabel={t('journal.discardDraft.action')}
          onPress={() => setIsConfirming(true)}
        />
      </LayerCardHeader>
      <LayerFeelings layer={layer} />
      <Typography color="textSecondary">{t('pageDetail.draftMessage')}</Typography>
      <Button isCompact label={t('journal.resume')} onPress={() => showDraft(layer.id)} />
      {isConfirming && (
        <DraftDiscardConfirmation draftLayer={layer} onClose={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}
