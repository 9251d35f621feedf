import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AspectFit } from '@/components/aspect-fit';
import { GuideView } from '@/components/guide-view';
import { PaperView } from '@/components/paper-view';
import type { Draft } from '@/models/records';

const MIN_PREVIEW_HEIGHT = 200;

/** The draft's guide, as large as the free space allows. Its children are buttons below it. */
export function GuidePreview({ draft, children }: PropsWithChildren<{ draft: Draft }>) {
  const { t } = useTranslation();
  const { paperAspect } = draft.page;
  const elementNames = Array.from(new Set(draft.guideParams.elements), (elementType) =>
    t(`guideSetup.elements.${elementType}`),
  );

  return (
    <View style={styles.container}>
      <AspectFit aspect={paperAspect} style={styles.preview}>
        <PaperView
          accessible
          role="img"
          aria-label={t('guideSetup.preview', { elements: elementNames.join(', ') })}
          paperAspect={paperAspect}
        >
          <GuideView geometry={draft.geometry} paperAspect={paperAspect} />
        </PaperView>
      </AspectFit>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flexGrow: 1, gap: theme.spacing[1], marginBottom: -theme.spacing[3] },
  preview: { minHeight: MIN_PREVIEW_HEIGHT },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: theme.spacing[5],
    // Fits three buttons on one line of a narrow phone.
    marginHorizontal: -theme.spacing[4],
  },
}));
