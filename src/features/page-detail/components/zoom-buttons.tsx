import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/icon-button';
import type { ZoomControl } from '../hooks/use-zoom';
import { MAX_ZOOM_SCALE, MIN_ZOOM_SCALE } from '../utils/zoom';

const PAN_BUTTONS = [
  { name: 'left', icon: 'arrow-back', direction: { x: -1, y: 0 } },
  { name: 'up', icon: 'arrow-up', direction: { x: 0, y: -1 } },
  { name: 'down', icon: 'arrow-down', direction: { x: 0, y: 1 } },
  { name: 'right', icon: 'arrow-forward', direction: { x: 1, y: 0 } },
] as const;

/** The button equivalents of the pinch and the pan. */
export function ZoomButtons({ zoom }: { zoom: ZoomControl }) {
  const { t } = useTranslation();
  const isZoomed = zoom.scale > MIN_ZOOM_SCALE;

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        fill="cardBackground"
        accessibilityLabel={t('pageDetail.viewer.zoomOut')}
        isDisabled={!isZoomed}
        onPress={zoom.decreaseZoom}
      />
      {PAN_BUTTONS.map(({ name, icon, direction }) => (
        <IconButton
          key={name}
          icon={icon}
          color="textSecondary"
          accessibilityLabel={t(`pageDetail.viewer.pan.${name}`)}
          isDisabled={!isZoomed}
          onPress={() => zoom.panView(direction)}
        />
      ))}
      <IconButton
        icon="add"
        fill="cardBackground"
        accessibilityLabel={t('pageDetail.viewer.zoomIn')}
        isDisabled={zoom.scale >= MAX_ZOOM_SCALE}
        onPress={zoom.increaseZoom}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: theme.spacing[2] },
}));
