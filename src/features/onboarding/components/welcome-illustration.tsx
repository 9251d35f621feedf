import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AspectFit } from '@/components/aspect-fit';
import { GuideView } from '@/components/guide-view';
import { OutlinedLabels } from '@/components/outlined-labels';
import { getSeedPalette } from '@/components/page-preview/seed-palette';
import { PaperView } from '@/components/paper-view';
import { generateGuide } from '@/lib/guide/generate-guide';
import { getPaperAspect } from '@/models/paper';
import type { ExampleLayer } from '../welcome-steps';

const PAPER_ASPECT = getPaperAspect('aSeries', 'portrait');

function ExampleGuide({ feelingId, seed, colors }: ExampleLayer) {
  const { geometry } = useMemo(
    () =>
      generateGuide({
        seed,
        feelingIds: [feelingId],
        customFeelings: [],
        intensity: 2,
        intention: 'leaveTrace',
        paperAspect: PAPER_ASPECT,
      }),
    [feelingId, seed],
  );

  return (
    <GuideView geometry={geometry} paperAspect={PAPER_ASPECT} palette={getSeedPalette(colors)} />
  );
}

/** An example page from the real generator, with the feelings that shaped it. */
export function WelcomeIllustration({ layers }: { layers: readonly ExampleLayer[] }) {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={styles.container}>
      <AspectFit aspect={PAPER_ASPECT} style={styles.picture}>
        <PaperView paperAspect={PAPER_ASPECT}>
          {layers.map((layer) => (
            <ExampleGuide key={layer.feelingId} {...layer} />
          ))}
        </PaperView>
      </AspectFit>
      <OutlinedLabels labels={layers.map(({ feelingId }) => t(`feelings.${feelingId}`))} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flexGrow: 1, alignItems: 'center', gap: theme.spacing[3] },
  picture: { alignSelf: 'stretch', minHeight: 160, marginTop: theme.spacing[2] },
}));
