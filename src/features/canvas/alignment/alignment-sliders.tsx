import { useTranslation } from 'react-i18next';
import { OpacitySlider } from '@/components/opacity-slider';
import { SliderRow } from '@/components/slider-row';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/number';
import { useAlignmentStore, useCanvas } from '../canvas-context';
import { SCALE_RANGE } from '../stage/guide-transform';

export function OverlayOpacitySlider() {
  const { t } = useTranslation();
  const { setOverlayOpacity, saveAlignment } = useCanvas().alignmentStore.getState();
  const opacity = useAlignmentStore((state) => state.overlayOpacity);

  return (
    <OpacitySlider
      accessibilityLabel={t('alignment.opacityLabel')}
      opacity={opacity}
      onChange={setOverlayOpacity}
      onChangeEnd={saveAlignment}
    />
  );
}

export function OverlayTransformSliders() {
  const { t } = useTranslation();
  const { updateOverlayTransform, saveAlignment } = useCanvas().alignmentStore.getState();
  const scale = useAlignmentStore((state) => state.overlayTransform.scale);
  const degrees = useAlignmentStore(
    (state) => state.overlayTransform.rotation / RADIANS_PER_DEGREE,
  );

  return (
    <>
      {/* The track is logarithmic, which puts 100% at its centre. */}
      <SliderRow
        label={t('alignment.scale')}
        accessibilityLabel={t('alignment.scaleLabel')}
        valueText={t('common.percent', { value: Math.round(scale * 100) })}
        value={Math.log2(scale)}
        minimum={Math.log2(SCALE_RANGE.minimum)}
        maximum={Math.log2(SCALE_RANGE.maximum)}
        step={0.02}
        accessibilityStep={0.1}
        onChange={(exponent) => updateOverlayTransform({ scale: 2 ** exponent })}
        onChangeEnd={saveAlignment}
      />
      <SliderRow
        label={t('alignment.rotation')}
        accessibilityLabel={t('alignment.rotationLabel')}
        valueText={t('alignment.degrees', { value: Math.round(degrees) })}
        value={degrees}
        minimum={-180}
        maximum={180}
        step={1}
        accessibilityStep={5}
        onChange={(value) => updateOverlayTransform({ rotation: value * RADIANS_PER_DEGREE })}
        onChangeEnd={saveAlignment}
      />
    </>
  );
}
