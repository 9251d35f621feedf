import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { listOpenDrafts } from '@/store/draft-store';
import { useDraftStore } from '@/store/stores';
import { Banner } from './banner';
import { Button } from './button';

/** Offers Retry for as long as a draft has changes that exist only in memory. */
export function SaveErrorBanner() {
  const { t } = useTranslation();
  const retryWrites = useDraftStore((state) => state.retryWrites);
  const isEveryDraftStored = useDraftStore((state) =>
    listOpenDrafts(state).every((draft) => draft.isStored),
  );
  if (isEveryDraftStored) return null;

  return (
    <View style={styles.container}>
      <Banner tone="error" icon="alert-circle-outline" message={t('common.draftNotSaved')}>
        <Button variant="link" label={t('common.retry')} onPress={retryWrites} />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { paddingHorizontal: theme.spacing[3], paddingVertical: theme.spacing[1] },
}));
