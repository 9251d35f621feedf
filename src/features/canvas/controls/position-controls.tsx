import { useIsFocused } from '@react-navigation/native';
import { useAndroidBack } from '@/hooks/use-android-back';
import { TransformButtons } from './transform-buttons';
import { useGuidePosition } from './use-guide-position';

/** Replaces the drawing controls, so that the whole guide stays in view while it is positioned. */
export function PositionControls({ onClose }: { onClose(): void }) {
  const { applyStep, resetPosition } = useGuidePosition();
  useAndroidBack(useIsFocused(), onClose);

  return <TransformButtons onStep={applyStep} onReset={resetPosition} onClose={onClose} />;
}
