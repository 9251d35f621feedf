import { useTranslation } from 'react-i18next';
import { ModeChoices } from '@/components/mode-choices';
import { Section } from '@/components/section';
import type { CanvasMode } from '@/models/layer';
import { useSessionStore } from '../canvas-context';

export function ModeSection({ onSelect }: { onSelect(mode: CanvasMode): void }) {
  const { t } = useTranslation();
  const mode = useSessionStore((state) => state.mode);

  return (
    <Section label={t('entry.mode')}>
      <ModeChoices mode={mode} onSelect={onSelect} />
    </Section>
  );
}
