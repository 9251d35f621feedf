import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import type { RootStackScreenProps } from '@/navigation/types';
import { CropEditor } from './components/crop-editor';
import { usePhoto } from './hooks/use-photo';

export function CropScreen({ route, navigation }: RootStackScreenProps<'Crop'>) {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const state = usePhoto(route.params.photoUri);

  // Swipe-back would compete with the handles.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (state.status === 'loaded') {
    return <CropEditor layerId={route.params.layerId} photo={state.photo} />;
  }
  return (
    <ScreenLayout header={<ScreenHeader caption={t('snapshot.title')} />}>
      {state.status === 'loading' ? (
        <View style={styles.loading}>
          <ActivityIndicator aria-label={t('snapshot.crop.loading')} color={colors.accentText} />
        </View>
      ) : (
        <EmptyState
          title={t('snapshot.failure.title')}
          message={t(`snapshot.failure.${state.cause}`)}
        >
          <Button label={t('snapshot.failure.action')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center' },
});
