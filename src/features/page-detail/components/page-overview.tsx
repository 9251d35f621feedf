import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/icon';
import { PagePreview } from '@/components/page-preview/page-preview';
import { ScreenTitle } from '@/components/screen-title';
import { SpringPressable } from '@/components/spring-pressable';
import { usePageTitle } from '@/hooks/use-page-title';
import type { Layer } from '@/models/layer';
import type { Page } from '@/models/page';
import { FloatingPreview } from './floating-preview';

/** Leaves the actions and the first layer card in view below the picture. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;

type PageOverviewProps = { page: Page; layers: readonly Layer[]; isAdjustingOpacity: boolean };

/** The page's title and its picture, which opens full screen. */
export function PageOverview({ page, layers, isAdjustingOpacity }: PageOverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = usePageTitle(page);
  const pictureRef = useRef<View>(null);
  const maxPictureHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const { paperAspect } = page;

  return (
    <>
      <ScreenTitle title={title} />
      <View ref={pictureRef} style={[styles.picture, { maxWidth: maxPictureHeight * paperAspect }]}>
        <PagePreview layers={layers} paperAspect={paperAspect} />
        <SpringPressable
          aria-label={t('pageDetail.openViewer')}
          onPress={() => navigation.navigate('PageViewer', { pageId: page.id })}
          containerStyle={styles.buttonContainer}
          style={styles.button}
        >
          <View style={styles.badge}>
            <Icon name="expand-outline" size={16} color="guideStroke" />
          </View>
        </SpringPressable>
        {isAdjustingOpacity && (
          <FloatingPreview pictureRef={pictureRef} layers={layers} paperAspect={paperAspect} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  picture: { alignSelf: 'center', width: '100%' },
  buttonContainer: { ...StyleSheet.absoluteFillObject },
  button: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: theme.spacing[1],
  },
  badge: {
    padding: theme.spacing[1],
    borderRadius: theme.radii.small,
    backgroundColor: theme.colors.paperBackground,
  },
}));
