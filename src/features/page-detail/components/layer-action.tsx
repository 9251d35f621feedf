import { useState } from 'react';
import type { IconName } from '@/components/icon';
import { LayerPickerSheet } from '@/components/layer-picker-sheet';
import type { NumberedLayer } from '@/lib/numbered-layers';
import { ActionButton } from './action-button';

type LayerActionProps = {
  icon: IconName;
  label: string;
  sheetTitle: string;
  /** Returns the layers that the action applies to, of which there must be at least one. */
  getOptions(): readonly NumberedLayer[];
  onSelect(layerId: string): void;
};

/** An action on one layer. It asks which, when there are several. */
export function LayerAction({ icon, label, sheetTitle, getOptions, onSelect }: LayerActionProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePress(): void {
    const options = getOptions();
    if (options.length === 1) onSelect(options[0].layer.id);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <ActionButton icon={icon} label={label} onPress={handlePress} />
      {isSheetOpen && (
        <LayerPickerSheet
          title={sheetTitle}
          options={getOptions()}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
