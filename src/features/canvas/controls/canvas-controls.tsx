import { useIsFocused } from '@react-navigation/native';
import { useAndroidBack } from '@/hooks/use-android-back';
import { AlignmentControls, ReferencePointControls } from '../alignment/alignment-controls';
import { AlignmentPositionControls } from '../alignment/alignment-position-controls';
import { useControlsStore } from '../canvas-context';
import { CameraSetupSheet } from '../live/camera-setup-sheet';
import { CornerControls } from '../live/corner-controls';
import { GuideAppearanceControls } from '../live/guide-appearance-controls';
import { MagnificationControls } from '../live/magnification-controls';
import { MoreSheet } from '../more/more-sheet';
import { ControlCard } from './control-card';
import type { ControlPanel } from './controls-store';
import { DrawingControls } from './drawing-controls';
import { PositionControls } from './position-controls';
import { UnfoldButton } from './unfold-button';

function PanelContent({ panel }: { panel: Exclude<ControlPanel, 'folded'> }) {
  switch (panel) {
    case 'drawing':
      return <DrawingControls />;
    case 'guidePosition':
      return <PositionControls />;
    case 'guideAppearance':
      return <GuideAppearanceControls />;
    case 'corners':
      return <CornerControls />;
    case 'magnification':
      return <MagnificationControls />;
    case 'alignment':
      return <AlignmentControls />;
    case 'referencePoints':
      return <ReferencePointControls />;
    case 'alignmentPosition':
      return <AlignmentPositionControls />;
  }
}

export function CanvasControls() {
  const panel = useControlsStore((state) => state.panel);
  const closePanel = useControlsStore((state) => state.closePanel);
  useAndroidBack(useIsFocused() && panel !== 'drawing', closePanel);

  return (
    <>
      {panel === 'folded' ? (
        <UnfoldButton onUnfold={closePanel} />
      ) : (
        <ControlCard>
          <PanelContent panel={panel} />
        </ControlCard>
      )}
      <MoreSheet />
      <CameraSetupSheet />
    </>
  );
}
