import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { Typography } from '@/components/typography';
import { usePaperAspect } from '@/hooks/use-paper-aspect';
import { WHOLE_IMAGE_CORNERS } from '@/lib/snapshot/crop-geometry';
import { getMaxCornerDistance } from '@/lib/tracking/corners';
import type { Quad } from '@/models/geometry';
import { MAX_TOOLBAR_FONT_SCALE } from '@/styles/tokens';
import { useSaveSnapshot } from '../hooks/use-save-snapshot';
import {
  createInitialSelection,
  getPhotoCorners,
  rotateCorners,
  rotateSelection,
} from '../utils/crop-selection';
import type { Photo } from '../utils/snapshot-pipeline';
import { CropStage } from './crop-stage';

export function CropEditor({ layerId, photo }: { layerId: string; photo: Photo }) {
  const { t } = useTranslation();
  const { sheetCorners } = photo;
  const paperAspect = usePaperAspect(layerId);
  const { isSaving, saveSnapshot } = useSaveSnapshot(layerId, photo, paperAspect);
  const [selection, setSelection] = useState(() =>
    createInitialSelection(sheetCorners, photo.previewSize, paperAspect),
  );
  const isWholePhoto = getMaxCornerDistance(selection.corners, WHOLE_IMAGE_CORNERS) === 0;
  const canFitSheet = isWholePhoto && sheetCorners !== null;

  function setCorners(corners: Quad): void {
    setSelection({ ...selection, corners });
  }

  function toggleWholePhoto(): void {
    setCorners(
      canFitSheet ? rotateCorners(sheetCorners, selection.turnCount) : WHOLE_IMAGE_CORNERS,
    );
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={<ScreenHeader caption={t('snapshot.title')} />}
      footer={
        <Button
          label={t(isSaving ? 'snapshot.crop.saving' : 'snapshot.crop.confirm')}
          isDisabled={isSaving}
          onPress={() => saveSnapshot(getPhotoCorners(selection))}
        />
      }
    >
      <View style={styles.row}>
        <Typography
          variant="callout"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        >
          {t(sheetCorners ? 'snapshot.crop.detected' : 'snapshot.crop.notDetected')}
        </Typography>
      </View>
      <CropStage photo={photo} selection={selection} isDisabled={isSaving} onChange={setCorners} />
      <View style={styles.row}>
        <Button
          variant="link"
          icon="refresh-outline"
          label={t('snapshot.crop.rotate')}
          isDisabled={isSaving}
          onPress={() => setSelection(rotateSelection)}
        />
        <Button
          variant="link"
          icon={canFitSheet ? 'crop-outline' : 'expand-outline'}
          label={t(canFitSheet ? 'snapshot.crop.fitSheet' : 'snapshot.crop.wholePhoto')}
          isDisabled={isSaving || (isWholePhoto && !canFitSheet)}
          onPress={toggleWholePhoto}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: theme.spacing[6],
    paddingHorizontal: theme.sizes.screenMargin,
    paddingVertical: theme.spacing[1],
  },
}));
