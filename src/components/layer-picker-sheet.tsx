import { useTranslation } from 'react-i18next';
import { useDateFormat } from '@/hooks/use-date-format';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import type { NumberedLayer } from '@/lib/numbered-layers';
import { ListRow } from './list-row';
import { RowGroup } from './row-group';
import { Sheet } from './sheet';

type LayerPickerSheetProps = {
  title: string;
  /** From the bottom of the stack up. */
  options: readonly NumberedLayer[];
  onSelect(layerId: string): void;
  onClose(): void;
};

/** Lists layers, the top of the stack first. It is open while mounted, and closes on a selection. */
export function LayerPickerSheet({ title, options, onSelect, onClose }: LayerPickerSheetProps) {
  const { t } = useTranslation();
  const { formatRecordDate } = useDateFormat();
  const { getFeelingLabel } = useEntryLabels();

  function selectLayer(layerId: string): void {
    onClose();
    onSelect(layerId);
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <RowGroup>
        {[...options].reverse().map(({ layer, layerNumber }) => (
          <ListRow
            key={layer.id}
            label={t('entry.layerNumber', { number: layerNumber })}
            value={formatRecordDate(layer)}
            description={layer.feelingsBefore.map(getFeelingLabel).join(', ')}
            onPress={() => selectLayer(layer.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
