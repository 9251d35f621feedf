import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';

export function PageViewerScreen() {
  return <ScreenLayout header={<ScreenHeader />} />;
}
