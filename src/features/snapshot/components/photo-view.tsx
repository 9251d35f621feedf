import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { convertToPixels, WHOLE_IMAGE_CORNERS } from '@/lib/snapshot/crop-geometry';
import type { Quad, Size } from '@/models/geometry';
import { CANVAS_COLORS } from '@/styles/canvas-colors';
import { type CropSelection, rotateSize } from '../utils/crop-selection';

export type PhotoViewProps = {
  uri: string;
  selection: CropSelection;
  /** The size of the turned photo, in points. */
  size: Size;
};

function getOutlinePath(corners: Quad, size: Size): string {
  const points = convertToPixels(corners, size).map(({ x, y }) => `${x},${y}`);
  return `M${points.join('L')}Z`;
}

/** The turned photo, dimmed outside the selection. */
export function PhotoView({ uri, selection, size }: PhotoViewProps) {
  const { colors } = useUnistyles().theme;
  const imageSize = rotateSize(size, selection.turnCount);
  const selectionPath = getOutlinePath(selection.corners, size);

  return (
    <View aria-hidden style={size}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        cachePolicy="none"
        contentFit="fill"
        style={{
          ...imageSize,
          position: 'absolute',
          left: (size.width - imageSize.width) / 2,
          top: (size.height - imageSize.height) / 2,
          transform: [{ rotate: `${selection.turnCount * 90}deg` }],
        }}
      />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path
          d={getOutlinePath(WHOLE_IMAGE_CORNERS, size) + selectionPath}
          fill={colors.backdrop}
          fillRule="evenodd"
        />
        <Path d={selectionPath} fill="none" stroke={CANVAS_COLORS.cornerMark} />
      </Svg>
    </View>
  );
}
