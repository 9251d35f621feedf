import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '@/components/choice-group';
import { Section } from '@/components/section';
import type { CanvasMode } from '@/models/layer';
import { useSessionStore } from '../canvas-context';

export function ModeSection({ onSelect }: { onSelect(mode: CanvasMode): void }) {
  const { t } = useTranslation();
  const mode = useSessionStore((state) => state.mode);

  return (
    <Section label={t('canvas.more.mode')}>
      <ChoiceGroup
        accessibilityLabel={t('canvas.more.mode')}
        columnCount={2}
        options={[
          { value: 'live', label: t('entry.modes.live'), icon: 'camera-outline' },
          { value: 'static', label: t('entry.modes.static'), icon: 'document-outline' },
        ]}
        selectedValue={mode}
        onSelect={onSelect}
      />
    </Section>
  );
}
