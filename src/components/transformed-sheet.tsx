import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useLayoutSize } from '@/hooks/use-layout-size';
import type { GuideTransform } from '@/models/guide';

type TransformedSheetProps = PropsWithChildren<{
  /** In paper coordinates. */
  transform: Pick<SharedValue<GuideTransform>, 'get'>;
  /**
   * A phone rasterises an SVG or image at its layout size. `children` are laid out this many times
   * larger than the parent, and so stay sharp up to this scale.
   */
  oversampling: number;
}>;

/** Fills a parent that has the shape of the sheet, and transforms `children` without a render. */
export function TransformedSheet({ transform, oversampling, children }: TransformedSheetProps) {
  const { size, onLayout } = useLayoutSize();
  const contentSize = { width: size.width * oversampling, height: size.height * oversampling };

  const animatedStyle = useAnimatedStyle(() => {
    const { tx, ty, scale, rotation, mirrored } = transform.get();
    return {
      transform: [
        { translateX: tx * size.width },
        { translateY: ty * size.width },
        { rotate: `${rotation}rad` },
        { scale: scale / oversampling },
        { scaleX: mirrored ? -1 : 1 },
      ],
    };
  });

  return (
    <View onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.container]}>
      <Animated.View style={[contentSize, animatedStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
