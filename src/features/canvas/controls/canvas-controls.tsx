import { useState } from 'react';
import { MoreSheet } from '../more/more-sheet';
import { ControlCard } from './control-card';
import { DrawingControls } from './drawing-controls';
import { PositionControls } from './position-controls';

export function CanvasControls() {
  const [panel, setPanel] = useState<'drawing' | 'more' | 'position'>('drawing');
  const showDrawingControls = () => setPanel('drawing');

  return (
    <>
      <ControlCard>
        {panel === 'position' ? (
          <PositionControls onClose={showDrawingControls} />
        ) : (
          <DrawingControls onOpenMore={() => setPanel('more')} />
        )}
      </ControlCard>
      <MoreSheet
        isOpen={panel === 'more'}
        onAdjustPosition={() => setPanel('position')}
        onClose={showDrawingControls}
      />
    </>
  );
}
