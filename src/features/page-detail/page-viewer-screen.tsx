import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { usePageRecords } from '@/hooks/use-page-records';
import type { RootStackScreenProps } from '@/navigation/types';
import { PageViewer } from './components/page-viewer';

export function PageViewerScreen({ route }: RootStackScreenProps<'PageViewer'>) {
  const { page, previewLayers } = usePageRecords(route.params.pageId);
  if (!page) return <ScreenLayout header={<ScreenHeader />} />;

  return <PageViewer layers={previewLayers} paperAspect={page.paperAspect} />;
}
