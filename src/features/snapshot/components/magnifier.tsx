import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { clampNumber } from '@/lib/geometry/number';
import { convertToPixels } from '@/lib/snapshot/crop-geometry';
import type { Point, Size } from '@/models/geometry';
import { PhotoView, type PhotoViewProps } from './photo-view';

const MAGNIFICATION = 3;
// Lengths are in points.
const RADIUS = 52;
const FINGER_DISTANCE = 100;

/** Above the finger, or beside it near the top of the photo. */
function getMagnifierCenter(corner: Point, size: Size): Point {
  if (corner.y >= FINGER_DISTANCE + RADIUS) {
    return { x: clampNumber(corner.x, RADIUS, size.width - RADIUS), y: corner.y - FINGER_DISTANCE };
  }
  const direction = corner.x < size.width / 2 ? 1 : -1;
  return { x: corner.x + direction * FINGER_DISTANCE, y: RADIUS };
}

/** Shows the corner under the finger. It stays mounted while hidden, so that its image is loaded. */
export function Magnifier({
  uri,
  selection,
  size,
  cornerIndex,
}: PhotoViewProps & { cornerIndex: number | null }) {
  const corner = convertToPixels(selection.corners, size)[cornerIndex ?? 0];
  const center = getMagnifierCenter(corner, size);
  const opacity = cornerIndex === null ? 0 : 1;
  const magnifiedSize = { width: size.width * MAGNIFICATION, height: size.height * MAGNIFICATION };
  const photoOffset = {
    left: RADIUS - corner.x * MAGNIFICATION,
    top: RADIUS - corner.y * MAGNIFICATION,
  };

  return (
    <View
      testID="magnifier"
      style={[styles.magnifier, { left: center.x - RADIUS, top: center.y - RADIUS, opacity }]}
    >
      <View style={[styles.photo, photoOffset]}>
        <PhotoView uri={uri} selection={selection} size={magnifiedSize} />
      </View>
      <View style={styles.border} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  magnifier: {
    position: 'absolute',
    width: RADIUS * 2,
    height: RADIUS * 2,
    borderRadius: RADIUS,
    backgroundColor: theme.colors.cardBackground,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  photo: { position: 'absolute' },
  border: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: theme.colors.accent,
  },
}));
