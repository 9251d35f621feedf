import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/icon';
import { useControlsStore } from '../canvas-context';
import type { TransformStep } from '../stage/guide-transform';
import { ToolButton, ToolRow } from './tool-button';

const STEP_BUTTONS = {
  left: { icon: 'arrow-back', step: { type: 'move', direction: { x: -1, y: 0 } } },
  right: { icon: 'arrow-forward', step: { type: 'move', direction: { x: 1, y: 0 } } },
  up: { icon: 'arrow-up', step: { type: 'move', direction: { x: 0, y: -1 } } },
  down: { icon: 'arrow-down', step: { type: 'move', direction: { x: 0, y: 1 } } },
  smaller: { icon: 'contract-outline', step: { type: 'scale', sign: -1 } },
  larger: { icon: 'expand-outline', step: { type: 'scale', sign: 1 } },
  turnLeft: { icon: 'arrow-undo-outline', step: { type: 'rotate', sign: -1 } },
  turnRight: { icon: 'arrow-redo-outline', step: { type: 'rotate', sign: 1 } },
} satisfies Record<string, { icon: IconName; step: TransformStep }>;

const MOVE_BUTTON_NAMES = ['left', 'right', 'up', 'down'] as const;
const SCALE_AND_ROTATE_BUTTON_NAMES = ['smaller', 'larger', 'turnLeft', 'turnRight'] as const;

type TransformButtonsProps = {
  onStep(step: TransformStep): void;
  onReset(): void;
};

/** Two rows with a button for each direction of a drag, pinch and twist. */
export function TransformButtons({ onStep, onReset }: TransformButtonsProps) {
  const { t } = useTranslation();
  const closePanel = useControlsStore((state) => state.closePanel);

  const renderStepButton = (name: keyof typeof STEP_BUTTONS) => (
    <ToolButton
      key={name}
      icon={STEP_BUTTONS[name].icon}
      label={t(`canvas.position.labels.${name}`)}
      accessibilityLabel={t(`canvas.position.actions.${name}`)}
      onPress={() => onStep(STEP_BUTTONS[name].step)}
    />
  );

  return (
    <>
      <ToolRow>
        {MOVE_BUTTON_NAMES.map(renderStepButton)}
        <ToolButton
          icon="locate-outline"
          label={t('canvas.position.labels.reset')}
          accessibilityLabel={t('canvas.position.actions.reset')}
          onPress={onReset}
        />
      </ToolRow>
      <ToolRow>
        {SCALE_AND_ROTATE_BUTTON_NAMES.map(renderStepButton)}
        <ToolButton
          icon="checkmark-circle"
          label={t('canvas.position.labels.close')}
          accessibilityLabel={t('canvas.position.actions.close')}
          isAccented
          onPress={closePanel}
        />
      </ToolRow>
    </>
  );
}
