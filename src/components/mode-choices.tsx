import { useTranslation } from 'react-i18next';
import { CANVAS_MODES, type CanvasMode } from '@/models/layer';
import { ChoiceGroup } from './choice-group';

const MODE_ICONS = { live: 'camera-outline', static: 'document-outline' } as const;

export type ModeChoicesProps = { mode: CanvasMode; onSelect(mode: CanvasMode): void };

export function ModeChoices({ mode, onSelect }: ModeChoicesProps) {
  const { t } = useTranslation();

  return (
    <ChoiceGroup
      accessibilityLabel={t('entry.mode')}
      options={CANVAS_MODES.map((value) => ({
        value,
        label: t(`entry.modes.${value}`),
        icon: MODE_ICONS[value],
      }))}
      selectedValue={mode}
      columnCount={2}
      onSelect={onSelect}
    />
  );
}
