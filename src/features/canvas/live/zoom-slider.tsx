import { useTranslation } from 'react-i18next';
import { SliderRow } from '@/components/slider-row';
import { useLiveStore } from '../canvas-context';

export function ZoomSlider(range: { minimum: number; maximum: number }) {
  const { t } = useTranslation();
  const scale = useLiveStore((state) => state.zoom.scale);
  const setZoomScale = useLiveStore((state) => state.setZoomScale);

  return (
    <SliderRow
      label={t('live.zoom')}
      accessibilityLabel={t('live.zoom')}
      valueText={t('common.percent', { value: Math.round(scale * 100) })}
      value={scale}
      step={0.01}
      accessibilityStep={0.25}
      onChange={setZoomScale}
      {...range}
    />
  );
}
