import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Slider } from './slider';
import { Typography } from './typography';

type OpacitySliderProps = {
  accessibilityLabel: string;
  opacity: number;
  onChange(opacity: number): void;
  onChangeEnd?(opacity: number): void;
};

export function OpacitySlider({ opacity, ...sliderProps }: OpacitySliderProps) {
  const { t } = useTranslation();
  const valueText = t('common.percent', { value: Math.round(opacity * 100) });

  return (
    <View style={styles.row}>
      <Typography aria-hidden variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t('common.opacity')}
      </Typography>
      <View style={styles.slider}>
        <Slider
          value={opacity}
          valueText={valueText}
          minimum={0}
          maximum={1}
          step={0.01}
          accessibilityStep={0.1}
          {...sliderProps}
        />
      </View>
      <Typography
        aria-hidden
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.value}
      >
        {valueText}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[1] },
  slider: { flex: 1 },
  value: { minWidth: theme.spacing[10], textAlign: 'right' },
}));
