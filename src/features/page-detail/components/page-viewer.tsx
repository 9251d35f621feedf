import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { PagePreview } from '@/components/page-preview/page-preview';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { TransformedSheet } from '@/components/transformed-sheet';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayoutSize } from '@/hooks/use-layout-size';
import type { Layer } from '@/models/layer';
import { useZoom } from '../hooks/use-zoom';
import { ZoomButtons } from './zoom-buttons';

const OVERSAMPLING = 2;
/** An oversampled layer is a bitmap of about 30 MB, so a taller stack keeps its normal size. */
const MAX_OVERSAMPLED_LAYER_COUNT = 4;

type PageViewerProps = { layers: readonly Layer[]; paperAspect: number };

export function PageViewer({ layers, paperAspect }: PageViewerProps) {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  const zoom = useZoom(size, paperAspect);
  const oversampling = layers.length <= MAX_OVERSAMPLED_LAYER_COUNT ? OVERSAMPLING : 1;
  const caption = t('pageDetail.viewer.zoom', { value: Math.round(zoom.scale * 100) });
  useAnnouncement(caption);

  return (
    <ScreenLayout
      isScrollable={false}
      header={<ScreenHeader caption={caption} />}
      footer={<ZoomButtons zoom={zoom} />}
    >
      <GestureDetector gesture={zoom.gesture}>
        <View
          collapsable={false}
          pointerEvents="box-only"
          onLayout={onLayout}
          style={styles.viewport}
        >
          <View style={zoom.sheetSize}>
            <TransformedSheet transform={zoom.transform} oversampling={oversampling}>
              <PagePreview layers={layers} paperAspect={paperAspect} />
            </TransformedSheet>
          </View>
        </View>
      </GestureDetector>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
