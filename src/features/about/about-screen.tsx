import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';

export function AboutScreen() {
  return <ScreenLayout header={<ScreenHeader />} />;
}
