import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { ReflectionFields } from '@/components/entry-fields/reflection-fields';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import { SnapshotButton } from '@/components/snapshot/snapshot-button';
import { SnapshotField } from '@/components/snapshot/snapshot-field';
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
      footer={
        <View style={styles.actions}>
          {!layer.snapshotPath && <SnapshotButton layer={layer} style={styles.snapshotButton} />}
          <Button label={t('common.save')} onPress={form.submitForm} style={styles.saveButton} />
        </View>
      }
    >
      <ScreenTitle title={t('reflection.title')} subtitle={t('reflection.subtitle')} />
      {layer.snapshotPath && <SnapshotField layer={layer} />}
      <ReflectionFields
        moment="now"
        before={layer}
        values={form.values}
        snapshotPath={layer.snapshotPath}
        onChange={form.changeValues}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing[2] },
  snapshotButton: { flexGrow: 1, maxWidth: '100%' },
  // Takes most of the spare width, so that its short label gets as wide a button.
  saveButton: { flexGrow: 8 },
}));
