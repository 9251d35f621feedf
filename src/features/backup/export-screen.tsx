import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';

export function ExportScreen() {
  return <ScreenLayout header={<ScreenHeader />} />;
}
