import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { usePageLayer } from '@/hooks/use-page-layer';
import type { RootStackScreenProps } from '@/navigation/types';
import { EditForm } from './components/edit-form';

export function EditLayerScreen({ route }: RootStackScreenProps<'EditLayer'>) {
  const pageLayer = usePageLayer(route.params.layerId);
  if (!pageLayer) return <ScreenLayout header={<ScreenHeader />} />;

  return <EditForm {...pageLayer} />;
}
