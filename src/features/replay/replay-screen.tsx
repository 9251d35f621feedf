import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';

export function ReplayScreen() {
  return <ScreenLayout header={<ScreenHeader />} />;
}
