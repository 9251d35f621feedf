import { useIsFocused } from '@react-navigation/native';
import { ScreenLayout } from '@/components/screen-layout';
import { useAppStatus } from '@/hooks/use-app-status';
import type { RootStackScreenProps } from '@/navigation/types';
import { CanvasProvider } from './canvas-context';
import { CanvasStage } from './canvas-stage';
import { CanvasControls } from './controls/canvas-controls';
import { CanvasHeader } from './controls/canvas-header';
import { ForegroundSession } from './session/foreground-session';

export function CanvasScreen({ route }: RootStackScreenProps<'Canvas'>) {
  const isFocused = useIsFocused();
  const appStatus = useAppStatus();

  return (
    <CanvasProvider layerId={route.params.layerId}>
      {isFocused && appStatus === 'active' && <ForegroundSession />}
      <ScreenLayout header={<CanvasHeader />} isScrollable={false}>
        <CanvasStage />
        <CanvasControls />
      </ScreenLayout>
    </CanvasProvider>
  );
}
