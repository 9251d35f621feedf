import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import { usePageRecords } from '@/hooks/use-page-records';
import { numberCompleteLayers } from '@/lib/numbered-layers';
import type { RootStackScreenProps } from '@/navigation/types';
import { LayerPairComparison } from './components/layer-pair-comparison';
import { SingleLayerComparison } from './components/single-layer-comparison';

export function CompareScreen({ route }: RootStackScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const { page, layers } = usePageRecords(route.params.pageId);
  const options = numberCompleteLayers(layers);

  return (
    <ScreenLayout header={<ScreenHeader />}>
      <ScreenTitle title={t('compare.title')} />
      {page && options.length === 1 && (
        <SingleLayerComparison layer={options[0].layer} paperAspect={page.paperAspect} />
      )}
      {page && options.length > 1 && (
        <LayerPairComparison options={options} paperAspect={page.paperAspect} />
      )}
    </ScreenLayout>
  );
}
