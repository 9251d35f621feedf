import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ReflectionFields } from '@/components/entry-fields/reflection-fields';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import { useDraft } from '@/hooks/use-draft';
import type { RootStackScreenProps } from '@/navigation/types';
import { useReflectionForm } from './hooks/use-reflection-form';

export function ReflectionScreen({ route }: RootStackScreenProps<'Reflection'>) {
  const { t } = useTranslation();
  const { layer } = useDraft(route.params.layerId);
  const form = useReflectionForm(layer);

  return (
    <ScreenLayout
      header={<ScreenHeader caption={t('entry.step', { step: 4 })} />}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <ScreenTitle title={t('reflection.title')} subtitle={t('reflection.subtitle')} />
      <ReflectionFields before={layer} values={form.values} onChange={form.changeValues} />
    </ScreenLayout>
  );
}
