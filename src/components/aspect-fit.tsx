import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { fitAspect } from '@/lib/geometry/quad';

type AspectFitProps = PropsWithChildren<{ aspect: number; style?: StyleProp<ViewStyle> }>;

/** Takes the free space, and centres in it the largest box whose width ÷ height is `aspect`. */
export function AspectFit({ aspect, style, children }: AspectFitProps) {
  const { size, onLayout } = useLayoutSize();

  return (
    <View onLayout={onLayout} style={[styles.container, style]}>
      <View style={[styles.box, fitAspect(aspect, size)]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the layout flow, so that the box never changes the size that it is fitted to.
  box: { position: 'absolute' },
});
