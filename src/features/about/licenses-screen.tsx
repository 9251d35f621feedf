import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';

export function LicensesScreen() {
  return <ScreenLayout header={<ScreenHeader />} />;
}
