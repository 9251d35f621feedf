import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { fitAspect } from '@/lib/geometry/quad';
import type { Size } from '@/models/geometry';
import { PagePreview, type PagePreviewProps } from './page-preview';

/** Strokes keep at least the width, in points, that they have on a sheet of this width. */
const LEGIBLE_PAPER_WIDTH = 140;

type PageThumbnailProps = Pick<PagePreviewProps, 'layers' | 'paperAspect'> & { size: Size };

/** A small page preview, centred in a box of `size` whatever the shape of its paper. */
export function PageThumbnail({ layers, paperAspect, size }: PageThumbnailProps) {
  const { width } = fitAspect(paperAspect, size);
  const strokeScale = Math.max(1, LEGIBLE_PAPER_WIDTH / width);

  return (
    <View aria-hidden style={[styles.box, size]}>
      <View style={{ width }}>
        <PagePreview
          layers={layers}
          paperAspect={paperAspect}
          strokeScale={strokeScale}
          resolution="thumbnail"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
