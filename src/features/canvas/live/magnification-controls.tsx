import { useTranslation } from 'react-i18next';
import { useCanvas, useLiveStore } from '../canvas-context';
import { ToolButton } from '../controls/tool-button';
import { ToolPanel } from '../controls/tool-panel';
import { MAGNIFICATION_RANGE } from './frame-zoom';
import { ZoomSlider } from './zoom-slider';

/** A fraction of the viewport. */
const PAN_STEP = 0.25;
/** To show what lies in a direction, the frame moves in the opposite one. */
const PAN_BUTTONS = [
  { name: 'left', icon: 'arrow-back', x: PAN_STEP, y: 0 },
  { name: 'right', icon: 'arrow-forward', x: -PAN_STEP, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: PAN_STEP },
  { name: 'down', icon: 'arrow-down', x: 0, y: -PAN_STEP },
] as const;

/** The button equivalent of a pinch and drag on a locked guide. */
export function MagnificationControls() {
  const { t } = useTranslation();
  const { liveStore } = useCanvas();
  const isMagnified = useLiveStore((state) => state.zoom.scale > 1);

  function panFrame(x: number, y: number): void {
    const { zoom, setZoom } = liveStore.getState();
    setZoom({ ...zoom, tx: zoom.tx + x, ty: zoom.ty + y });
  }

  return (
    <ToolPanel
      hint={t('live.magnification.hint')}
      finishLabel={t('live.magnification.finish')}
      tools={PAN_BUTTONS.map(({ name, icon, x, y }) => (
        <ToolButton
          key={name}
          icon={icon}
          label={t(`canvas.position.labels.${name}`)}
          accessibilityLabel={t(`canvas.position.actions.${name}`)}
          isDisabled={!isMagnified}
          onPress={() => panFrame(x, y)}
        />
      ))}
    >
      <ZoomSlider {...MAGNIFICATION_RANGE} />
    </ToolPanel>
  );
}
