import { Portal } from '@gorhom/portal';
import { type RefObject, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { PagePreview } from '@/components/page-preview/page-preview';
import type { Layer } from '@/models/layer';

/** In points. */
const PREVIEW_WIDTH = 140;

type FloatingPreviewProps = {
  pictureRef: RefObject<View | null>;
  layers: readonly Layer[];
  paperAspect: number;
};

/** A small copy of the picture, shown if more than half of it is scrolled out of view on mount. */
export function FloatingPreview({ pictureRef, ...previewProps }: FloatingPreviewProps) {
  const topInset = useSafeAreaInsets().top;
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    pictureRef.current?.measureInWindow((_x, y, _width, height) => {
      setIsShown(y + height / 2 < topInset);
    });
  }, [pictureRef, topInset]);

  if (!isShown) return null;

  return (
    <Portal>
      <View aria-hidden testID="floating-preview" style={styles.preview(topInset)}>
        <PagePreview {...previewProps} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create((theme) => ({
  preview: (topInset: number) => ({
    position: 'absolute',
    top: topInset + theme.spacing[2],
    alignSelf: 'center',
    width: PREVIEW_WIDTH,
    boxShadow: `0 4px 24px ${theme.colors.backdrop}`,
    pointerEvents: 'none',
  }),
}));
