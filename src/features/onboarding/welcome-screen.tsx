import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';

export function WelcomeScreen() {
  return <ScreenLayout header={<ScreenHeader />} />;
}
