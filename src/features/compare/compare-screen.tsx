import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';

export function CompareScreen() {
  return <ScreenLayout header={<ScreenHeader />} />;
}
