import { TransformButtons } from './transform-buttons';
import { useGuidePosition } from './use-guide-position';

/** Replaces the drawing controls, so that the whole guide stays in view while it is positioned. */
export function PositionControls() {
  const { applyStep, resetPosition } = useGuidePosition();

  return <TransformButtons onStep={applyStep} onReset={resetPosition} />;
}
