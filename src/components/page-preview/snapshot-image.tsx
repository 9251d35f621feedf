import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { IDENTITY_TRANSFORM, type Transform } from '@/models/geometry';
import type { SnapshotSource } from './use-snapshot-source';

type SnapshotImageProps = {
  source: SnapshotSource;
  paperAspect: number;
  alignTransform?: Transform;
};

/**
 * Draws a snapshot over a parent that has the shape of the sheet. A snapshot of another shape is
 * centred inside the sheet, never stretched.
 */
export function SnapshotImage({
  source,
  paperAspect,
  alignTransform = IDENTITY_TRANSFORM,
}: SnapshotImageProps) {
  const { tx, ty, scale, rotation } = alignTransform;
  if (!source.uri) return null;

  const transform = [
    { translateX: `${tx * 100}%` },
    // `ty` is in paper widths, and a vertical percentage is relative to the height.
    { translateY: `${ty * paperAspect * 100}%` },
    { rotate: `${rotation}rad` },
    { scale },
  ] as const;

  return (
    <View testID="snapshot-frame" style={[StyleSheet.absoluteFill, { transform }]}>
      <Image
        testID="snapshot"
        accessibilityLabel=""
        source={{ uri: source.uri }}
        recyclingKey={source.uri}
        // Any other policy copies the photo into a disk cache that deletion does not reach.
        cachePolicy="memory"
        contentFit="contain"
        onError={source.reportLoadError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
