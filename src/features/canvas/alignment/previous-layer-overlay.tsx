import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshotSource } from '@/components/page-preview/use-snapshot-source';
import type { Layer } from '@/models/layer';
import { useAlignmentStore } from '../canvas-context';
import { PreviousGuide } from './previous-guide';
import { PreviousSnapshot } from './previous-snapshot';

/** The previous layer on the sheet: its snapshot, or its guide without a usable one. */
export function PreviousLayerOverlay({ layer }: { layer: Layer }) {
  const { t } = useTranslation();
  const opacity = useAlignmentStore((state) => state.overlayOpacity);
  const source = useSnapshotSource(layer);

  return (
    <View
      accessible
      role="img"
      aria-label={t('alignment.previousLayer')}
      aria-hidden={opacity === 0}
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      {source ? (
        <PreviousSnapshot layer={layer} source={source} />
      ) : (
        <PreviousGuide layer={layer} />
      )}
    </View>
  );
}
