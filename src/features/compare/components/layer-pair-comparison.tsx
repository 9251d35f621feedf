import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ChipRow } from '@/components/chip-row';
import { Section } from '@/components/section';
import type { NumberedLayer } from '@/lib/numbered-layers';
import { ColorsCard } from './colors-card';
import { DatedPicture } from './dated-picture';
import { LayerSelector, type Side } from './layer-selector';
import { PHASES, PhaseCard } from './phase-card';

const SIDES: readonly Side[] = ['left', 'right'];

type LayerPairComparisonProps = { options: readonly NumberedLayer[]; paperAspect: number };

/** Two of `options` side by side, at first the oldest and the newest. */
export function LayerPairComparison({ options, paperAspect }: LayerPairComparisonProps) {
  const { t } = useTranslation();
  const [layerIds, setLayerIds] = useState({
    left: options[0].layer.id,
    right: options[options.length - 1].layer.id,
  });
  const columns = SIDES.map((side) => {
    const { layer, layerNumber } =
      options.find((option) => option.layer.id === layerIds[side]) ?? options[0];
    return { side, layer, layerName: t('entry.layerNumber', { number: layerNumber }) };
  });

  /** Selecting the layer of the other side swaps the two. */
  function selectLayer(side: Side, layerId: string): void {
    const nextIds = { ...layerIds, [side]: layerId };
    const swappedIds = { left: layerIds.right, right: layerIds.left };
    setLayerIds(nextIds.left === nextIds.right ? swappedIds : nextIds);
  }

  return (
    <>
      <ChipRow>
        {columns.map(({ side, layer, layerName }) => (
          <View key={side} style={styles.column}>
            <LayerSelector
              side={side}
              layerName={layerName}
              options={options}
              onSelect={(layerId) => selectLayer(side, layerId)}
            />
            <DatedPicture layer={layer} paperAspect={paperAspect} />
          </View>
        ))}
      </ChipRow>
      {PHASES.map((phase) => (
        <Section key={phase} label={t(`compare.${phase}`)}>
          <ChipRow>
            {columns.map(({ side, layer, layerName }) => (
              <PhaseCard key={side} title={layerName} layer={layer} phase={phase} />
            ))}
          </ChipRow>
        </Section>
      ))}
      <Section label={t('compare.colors')}>
        <ChipRow>
          {columns.map(({ side, layer, layerName }) => (
            <ColorsCard key={side} title={layerName} colors={layer.colors} />
          ))}
        </ChipRow>
      </Section>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  column: { flex: 1, gap: theme.spacing[2] },
}));
