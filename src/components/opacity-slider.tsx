import { useTranslation } from 'react-i18next';
import { SliderRow } from './slider-row';

type OpacitySliderProps = {
  accessibilityLabel: string;
  opacity: number;
  isValueShown?: boolean;
  onChange(opacity: number): void;
  onChangeEnd?(opacity: number): void;
};

export function OpacitySlider({ opacity, ...sliderProps }: OpacitySliderProps) {
  const { t } = useTranslation();

  return (
    <SliderRow
      label={t('common.opacity')}
      value={opacity}
      valueText={t('common.percent', { value: Math.round(opacity * 100) })}
      minimum={0}
      maximum={1}
      step={0.01}
      accessibilityStep={0.1}
      {...sliderProps}
    />
  );
}
