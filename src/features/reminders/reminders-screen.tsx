import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';

export function RemindersScreen() {
  return <ScreenLayout header={<ScreenHeader />} />;
}
