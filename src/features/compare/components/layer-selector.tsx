import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chip';
import { LayerPickerSheet } from '@/components/layer-picker-sheet';
import type { NumberedLayer } from '@/lib/numbered-layers';

export type Side = 'left' | 'right';

type LayerSelectorProps = {
  side: Side;
  layerName: string;
  options: readonly NumberedLayer[];
  onSelect(layerId: string): void;
};

export function LayerSelector({ side, layerName, options, onSelect }: LayerSelectorProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sideName = t(`compare.sides.${side}`);

  return (
    <>
      <Chip
        label={layerName}
        accessibilityLabel={`${sideName}, ${layerName}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LayerPickerSheet
          title={sideName}
          options={options}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
