import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CornerHandles } from '@/components/corner-handles';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { fitAspect } from '@/lib/geometry/quad';
import type { Quad } from '@/models/geometry';
import { type CropSelection, rotateSize } from '../utils/crop-selection';
import type { Photo } from '../utils/snapshot-pipeline';
import { Magnifier } from './magnifier';
import { PhotoView } from './photo-view';

type CropStageProps = {
  photo: Photo;
  selection: CropSelection;
  isDisabled: boolean;
  onChange(corners: Quad): void;
};

/** Fits the photo in the free space, with a handle on each selected corner. */
export function CropStage({ photo, selection, isDisabled, onChange }: CropStageProps) {
  const layout = useLayoutSize();
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const { width, height } = rotateSize(photo.previewSize, selection.turnCount);
  const size = fitAspect(width / height, layout.size);
  const photoProps = { uri: photo.previewUri, selection, size };

  return (
    <View onLayout={layout.onLayout} style={styles.stage}>
      <View testID="crop-photo" style={[styles.photo, size]}>
        <PhotoView {...photoProps} />
        {!isDisabled && (
          <CornerHandles
            size={size}
            corners={selection.corners}
            onChange={onChange}
            onDraggedIndexChange={setDraggedIndex}
          />
        )}
        <Magnifier {...photoProps} cornerIndex={draggedIndex} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    // Keeps the handles clear of Android's back gesture at the edges of the screen.
    marginHorizontal: theme.spacing[8],
    marginVertical: theme.spacing[6],
  },
  photo: { position: 'absolute' },
}));
