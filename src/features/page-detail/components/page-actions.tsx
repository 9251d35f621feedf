import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Layer } from '@/models/layer';
import { useJournalStore } from '@/store/stores';
import { ActionButton } from './action-button';
import { LayerAction } from './layer-action';

export function PageActions({ pageId, layers }: { pageId: string; layers: readonly Layer[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readEvents = useJournalStore((state) => state.readEvents);
  const completeLayers = layers
    .map((layer, index) => ({ layer, layerNumber: index + 1 }))
    .filter(({ layer }) => layer.status === 'complete');
  if (completeLayers.length === 0) return null;

  return (
    <View style={styles.row}>
      <LayerAction
        icon="play-outline"
        label={t('pageDetail.actions.replay')}
        sheetTitle={t('pageDetail.selectLayer.replay')}
        // A layer that was saved without drawing has no events.
        options={completeLayers.filter(({ layer }) => readEvents(layer.id)?.length)}
        onSelect={(layerId) => navigation.navigate('Replay', { layerId })}
      />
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
        options={completeLayers}
        onSelect={(layerId) => navigation.navigate('EditLayer', { layerId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
