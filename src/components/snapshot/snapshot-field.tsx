import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { usePaperAspect } from '@/hooks/use-paper-aspect';
import type { Layer } from '@/models/layer';
import { Card } from '../card';
import { SeedPreview } from '../page-preview/seed-preview';
import { SnapshotImage } from '../page-preview/snapshot-image';
import { useSnapshotSource } from '../page-preview/use-snapshot-source';
import { PaperView } from '../paper-view';
import { Section } from '../section';
import { Typography } from '../typography';
import { RemoveSnapshotButton } from './remove-snapshot-button';
import { SnapshotButton } from './snapshot-button';

/** Adds, retakes or removes the snapshot of an open draft or a stored layer. Changes apply at once. */
export function SnapshotField({ layer }: { layer: Layer }) {
  const { t } = useTranslation();

  return (
    <Section label={t('snapshot.title')}>
      {layer.snapshotPath ? <SnapshotCard layer={layer} /> : <SnapshotButton layer={layer} />}
    </Section>
  );
}

function SnapshotCard({ layer }: { layer: Layer }) {
  const { t } = useTranslation();
  const paperAspect = usePaperAspect(layer.id);
  const source = useSnapshotSource(layer, 'thumbnail');

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.picture}>
        <PaperView paperAspect={paperAspect}>
          {source ? (
            <SnapshotImage source={source} paperAspect={paperAspect} />
          ) : (
            <SeedPreview layer={layer} paperAspect={paperAspect} />
          )}
        </PaperView>
      </View>
      <View style={styles.details}>
        <Typography variant="callout" color="textSecondary">
          {t(source ? 'snapshot.stored' : 'snapshot.missing')}
        </Typography>
        <View style={styles.actions}>
          <SnapshotButton layer={layer} />
          <RemoveSnapshotButton layerId={layer.id} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[4] },
  picture: { width: 92 },
  details: { flex: 1, gap: theme.spacing[1] },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing[3] },
}));
