import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/icon-button';
import { OpacitySlider } from '@/components/opacity-slider';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { SIZES } from '@/styles/tokens';
import { useCanvas, useControlsStore, useSessionStore } from '../canvas-context';

/** The row with the guide's opacity, which ends in the button that folds the controls. */
export function GuideOpacitySlider() {
  const { t } = useTranslation();
  const { setOpacity, saveDraft } = useCanvas().sessionStore.getState();
  const { isCompactWidth } = useCompactLayout();
  const opacity = useSessionStore((state) => state.guideState.opacity);
  const openPanel = useControlsStore((state) => state.openPanel);

  return (
    <View style={styles.row}>
      <View style={styles.slider}>
        <OpacitySlider
          accessibilityLabel={t('canvas.guideOpacity')}
          opacity={opacity}
          isValueShown={!isCompactWidth}
          onChange={setOpacity}
          onChangeEnd={() => saveDraft()}
        />
      </View>
      <IconButton
        icon="expand-outline"
        size={SIZES.canvasTouchTarget}
        accessibilityLabel={t('canvas.controls.fold')}
        onPress={() => openPanel('folded')}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: theme.spacing[3] },
  slider: { flex: 1 },
}));
