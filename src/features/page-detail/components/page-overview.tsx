import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PagePreview } from '@/components/page-preview/page-preview';
import { ScreenTitle } from '@/components/screen-title';
import { usePageTitle } from '@/hooks/use-page-title';
import type { Layer } from '@/models/layer';
import type { Page } from '@/models/page';

/** Leaves the first layer card in view below the picture. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.44;

/** The page's title and its picture. */
export function PageOverview({ page, layers }: { page: Page; layers: readonly Layer[] }) {
  const title = usePageTitle(page);
  const maxPictureHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;

  return (
    <>
      <ScreenTitle title={title} />
      <View style={[styles.picture, { maxWidth: maxPictureHeight * page.paperAspect }]}>
        <PagePreview layers={layers} paperAspect={page.paperAspect} />
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  picture: { alignSelf: 'center', width: '100%', marginBottom: theme.spacing[1] },
}));
