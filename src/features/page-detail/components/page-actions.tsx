import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type NumberedLayer, numberCompleteLayers } from '@/lib/numbered-layers';
import type { Layer } from '@/models/layer';
import { useJournalStore } from '@/store/stores';
import { ActionButton } from './action-button';
import { LayerAction } from './layer-action';

export function PageActions({ pageId, layers }: { pageId: string; layers: readonly Layer[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readEvents = useJournalStore((state) => state.readEvents);
  const completeLayers = numberCompleteLayers(layers);
  if (completeLayers.length === 0) return null;

  /** False for a layer that was saved without drawing. It parses the log, so call it sparingly. */
  function hasEvents({ layer }: NumberedLayer): boolean {
    return Boolean(readEvents(layer.id)?.length);
  }

  return (
    <View style={styles.row}>
      {completeLayers.some(hasEvents) && (
        <LayerAction
          icon="play-outline"
          label={t('pageDetail.actions.replay')}
          sheetTitle={t('pageDetail.selectLayer.replay')}
          getOptions={() => completeLayers.filter(hasEvents)}
          onSelect={(layerId) => navigation.navigate('Replay', { layerId })}
        />
      )}
      <ActionButton
        icon="git-compare-outline"
        label={t('pageDetail.actions.compare')}
        onPress={() => navigation.navigate('Compare', { pageId })}
      />
      <ActionButton
        icon="layers-outline"
        label={t('pageDetail.actions.addLayer')}
        onPress={() => navigation.navigate('CheckIn', { pageId })}
      />
      <LayerAction
        icon="create-outline"
        label={t('pageDetail.actions.edit')}
        sheetTitle={t('pageDetail.selectLayer.edit')}
        getOptions={() => completeLayers}
        onSelect={(layerId) => navigation.navigate('EditLayer', { layerId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
