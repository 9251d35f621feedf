import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';

export function PrivacyScreen() {
  return <ScreenLayout header={<ScreenHeader />} />;
}
