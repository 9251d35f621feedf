import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { useCanvas, useSessionStore } from '../canvas-context';
import { useGuidePosition } from '../controls/use-guide-position';

export function GuideSection() {
  const { t } = useTranslation();
  const { resetPosition } = useGuidePosition();
  const { openPanel, closeSheet } = useCanvas().controlsStore.getState();
  const isLocked = useSessionStore((state) => state.guideState.locked);
  const isHidden = useSessionStore((state) => state.guideState.hidden);
  const toggleHidden = useSessionStore((state) => state.toggleHidden);
  const isStrokeRevealOn = useSessionStore(
    (state) => state.guideState.visibleElementCount !== null,
  );
  const setVisibleElementCount = useSessionStore((state) => state.setVisibleElementCount);

  function handleStrokeRevealChange(isOn: boolean): void {
    setVisibleElementCount(isOn ? 1 : null);
    closeSheet();
  }

  function handleAdjustPress(): void {
    if (isHidden) toggleHidden();
    openPanel('guidePosition');
  }

  function handleResetPress(): void {
    resetPosition();
    closeSheet();
  }

  return (
    <Section label={t('canvas.guide')} detail={isLocked ? t('canvas.more.unlockHint') : undefined}>
      <RowGroup>
        <SwitchRow
          icon="footsteps-outline"
          label={t('strokeReveal.title')}
          description={t('strokeReveal.description')}
          isOn={isStrokeRevealOn}
          onChange={handleStrokeRevealChange}
        />
        <ListRow
          icon="move-outline"
          label={t('canvas.more.adjustPosition')}
          description={t('canvas.more.gestureHint')}
          isDisabled={isLocked}
          onPress={handleAdjustPress}
        />
        <ListRow
          icon="locate-outline"
          label={t('canvas.position.actions.reset')}
          accessory={null}
          isDisabled={isLocked}
          onPress={handleResetPress}
        />
      </RowGroup>
    </Section>
  );
}
