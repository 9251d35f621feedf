import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';

export function CropScreen() {
  return <ScreenLayout header={<ScreenHeader />} />;
}
