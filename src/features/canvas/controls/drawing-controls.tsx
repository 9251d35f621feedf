import { useSessionStore } from '../canvas-context';
import { PromptRow } from '../prompts/prompt-row';
import { StrokeStepper } from '../stroke-reveal/stroke-stepper';
import { GuideOpacitySlider } from './guide-opacity-slider';
import { Toolbar } from './toolbar';

/** The rows of the control card while the user draws. */
export function DrawingControls() {
  const visibleElementCount = useSessionStore((state) => state.guideState.visibleElementCount);

  return (
    <>
      <PromptRow />
      {visibleElementCount !== null && <StrokeStepper visibleCount={visibleElementCount} />}
      <GuideOpacitySlider />
      <Toolbar />
    </>
  );
}
