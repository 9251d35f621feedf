import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { CameraPermissionSheet } from '@/components/camera-permission-sheet';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import { SwitchRow } from '@/components/switch-row';
import { useDraft } from '@/hooks/use-draft';
import type { RootStackScreenProps } from '@/navigation/types';
import { GuidePreview } from './components/guide-preview';
import { ModePicker } from './components/mode-picker';
import { PaperPicker } from './components/paper-picker';
import { PrintButton } from './components/print-button';
import { useGuideSetup } from './hooks/use-guide-setup';

export function GuideSetupScreen({ route }: RootStackScreenProps<'GuideSetup'>) {
  const { t } = useTranslation();
  const draft = useDraft(route.params.layerId);
  const { layer, page } = draft;
  const setup = useGuideSetup(layer);
  const isFirstLayer = layer.index === 0;

  return (
    <ScreenLayout
      header={<ScreenHeader caption={t('entry.step', { step: 2 })} />}
      footer={
        <>
          <Button label={t('guideSetup.startDrawing')} onPress={setup.startDrawing} />
          <Button
            variant="plain"
            label={t('guideSetup.saveWithoutDrawing')}
            onPress={setup.saveWithoutDrawing}
          />
        </>
      }
    >
      <ScreenTitle title={t('guideSetup.title')} subtitle={t('guideSetup.subtitle')} />
      <GuidePreview draft={draft}>
        <Button
          variant="link"
          icon="refresh-outline"
          label={t('guideSetup.regenerate')}
          onPress={setup.regenerateGuide}
        />
        {isFirstLayer && (
          <PaperPicker paperAspect={page.paperAspect} onChange={setup.setPaperAspect} />
        )}
        <PrintButton geometry={draft.geometry} paperAspect={page.paperAspect} />
      </GuidePreview>
      <ModePicker mode={layer.mode} onSelect={setup.selectMode} />
      <RowGroup>
        <SwitchRow
          label={t('guideSetup.timer')}
          description={t('guideSetup.timerDescription')}
          isOn={layer.isTimerEnabled ?? false}
          onChange={setup.setTimerEnabled}
        />
      </RowGroup>
      <CameraPermissionSheet {...setup.permissionSheetProps} />
    </ScreenLayout>
  );
}
