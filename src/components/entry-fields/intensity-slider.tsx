import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useHaptics } from '@/hooks/use-haptics';
import { INTENSITY_LEVELS, MAX_INTENSITY, MIN_INTENSITY } from '@/models/limits';
import { Section } from '../section';
import { Slider } from '../slider';

const TICK_SIZE = 14;

type IntensitySliderProps = { intensity: number | undefined; onChange(intensity: number): void };

export function IntensitySlider({ intensity, onChange }: IntensitySliderProps) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const valueText =
    intensity === undefined
      ? t('checkInFields.intensityUnset')
      : t('common.valueOfMaximum', { value: intensity, maximum: MAX_INTENSITY });

  function selectLevel(level: number): void {
    if (level === intensity) return;
    playHaptic('selection');
    onChange(level);
  }

  return (
    <Section label={t('checkInFields.intensity')} detail={valueText}>
      <Slider
        accessibilityLabel={t('checkInFields.intensity')}
        value={intensity}
        valueText={valueText}
        minimum={MIN_INTENSITY}
        maximum={MAX_INTENSITY}
        step={1}
        onChange={selectLevel}
      >
        {INTENSITY_LEVELS.map((level) => (
          <View
            key={level}
            style={[styles.tick(level), level <= (intensity ?? 0) && styles.filledTick]}
          />
        ))}
      </Slider>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  tick: (level: number) => ({
    position: 'absolute',
    left: `${(100 * (level - MIN_INTENSITY)) / (MAX_INTENSITY - MIN_INTENSITY)}%`,
    width: TICK_SIZE,
    height: TICK_SIZE,
    marginLeft: -TICK_SIZE / 2,
    borderRadius: theme.radii.full,
    borderWidth: 1.5,
    borderColor: theme.colors.textSecondary,
    backgroundColor: theme.colors.background,
  }),
  filledTick: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accent },
}));
