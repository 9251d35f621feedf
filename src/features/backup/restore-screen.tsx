import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';

export function RestoreScreen() {
  return <ScreenLayout header={<ScreenHeader />} />;
}
