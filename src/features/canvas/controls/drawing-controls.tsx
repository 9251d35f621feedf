import { GuideOpacitySlider } from './guide-opacity-slider';
import { Toolbar } from './toolbar';

/** The rows of the control card while the user draws. */
export function DrawingControls({ onOpenMore }: { onOpenMore(): void }) {
  return (
    <>
      <GuideOpacitySlider />
      <Toolbar onOpenMore={onOpenMore} />
    </>
  );
}
