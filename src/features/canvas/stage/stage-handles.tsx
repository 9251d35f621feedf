import { AlignmentHandles } from '../alignment/alignment-handles';
import { useControlsStore } from '../canvas-context';
import { ManualCornerHandles } from '../live/manual-corner-handles';

/** The handles of the open panel, over the viewport. */
export function StageHandles() {
  const panel = useControlsStore((state) => state.panel);

  if (panel === 'corners') return <ManualCornerHandles />;
  if (panel !== 'alignment' && panel !== 'referencePoints') return null;
  return <AlignmentHandles isSettingPoints={panel === 'referencePoints'} />;
}
