import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { useDateFormat } from '@/hooks/use-date-format';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import type { Layer } from '@/models/layer';
import { ActionButton } from './action-button';

type LayerActionProps = {
  icon: IconName;
  label: string;
  sheetTitle: string;
  /** The layers that the action applies to, from the bottom of the stack up. */
  options: readonly { layer: Layer; layerNumber: number }[];
  onSelect(layerId: string): void;
};

/** An action on one layer. It asks which when there are several, and is absent when there is none. */
export function LayerAction({ icon, label, sheetTitle, options, onSelect }: LayerActionProps) {
  const { t } = useTranslation();
  const { formatRecordDate } = useDateFormat();
  const { getFeelingLabel } = useEntryLabels();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstOption] = options;
  if (!firstOption) return null;

  function selectLayer(layer: Layer): void {
    setIsSheetOpen(false);
    onSelect(layer.id);
  }

  return (
    <>
      <ActionButton
        icon={icon}
        label={label}
        onPress={() => (options.length > 1 ? setIsSheetOpen(true) : selectLayer(firstOption.layer))}
      />
      <Sheet isOpen={isSheetOpen} title={sheetTitle} onClose={() => setIsSheetOpen(false)}>
        <RowGroup>
          {[...options].reverse().map(({ layer, layerNumber }) => (
            <ListRow
              key={layer.id}
              label={t('entry.layerNumber', { number: layerNumber })}
              value={formatRecordDate(layer)}
              description={layer.feelingsBefore.map(getFeelingLabel).join(', ')}
              onPress={() => selectLayer(layer)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
