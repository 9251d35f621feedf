import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';

export function EditLayerScreen() {
  return <ScreenLayout header={<ScreenHeader />} />;
}
