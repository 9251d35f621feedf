import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { OpacitySlider } from '@/components/opacity-slider';
import { useCanvas, useSessionStore } from '../canvas-context';

export function GuideOpacitySlider() {
  const { t } = useTranslation();
  const { setOpacity, saveDraft } = useCanvas().sessionStore.getState();
  const opacity = useSessionStore((state) => state.guideState.opacity);

  return (
    <View style={styles.row}>
      <OpacitySlider
        accessibilityLabel={t('canvas.guideOpacity')}
        opacity={opacity}
        onChange={setOpacity}
        onChangeEnd={() => saveDraft()}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    justifyContent: 'center',
    minHeight: theme.sizes.canvasTouchTarget,
    paddingHorizontal: theme.spacing[3],
  },
}));
