import {
  getSliderPercent,
  SliderControl,
  type SliderControlProps,
  SliderFill,
  SliderThumb,
} from './slider-control';

/** Shows no thumb while `value` is `undefined`. `children` lie between the fill and the thumb. */
export function Slider({ children, ...controlProps }: SliderControlProps) {
  const position = `${getSliderPercent(controlProps)}%` as const;

  return (
    <SliderControl {...controlProps}>
      <SliderFill position={position} />
      {children}
      {controlProps.value !== undefined && <SliderThumb position={position} />}
    </SliderControl>
  );
}
