import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { MAX_PHOTO_MEGAPIXELS } from '@/lib/snapshot/image-size';
import type { Layer } from '@/models/layer';
import { useServices } from '@/services/services';
import { Banner } from '../banner';
import { Button } from '../button';
import { Sheet } from '../sheet';
import { Typography } from '../typography';
import { type PhotoProblem, type PhotoSource, usePhotoRequest } from './use-photo-request';

type SnapshotButtonProps = { layer: Layer; style?: StyleProp<ViewStyle> };

/** Adds or retakes a layer's snapshot, with the camera or from the photo library. */
export function SnapshotButton({ layer, style }: SnapshotButtonProps) {
  const { t } = useTranslation();
  const { appState } = useServices();
  const [sheet, setSheet] = useState<{ problem?: PhotoProblem } | null>(null);
  const { isPending, requestPhoto } = usePhotoRequest(layer.id, (problem) => setSheet({ problem }));
  const isRetake = layer.snapshotPath !== undefined;

  function selectSource(source: PhotoSource): void {
    setSheet(null);
    requestPhoto(source);
  }

  return (
    <>
      <Button
        variant={isRetake ? 'link' : 'secondary'}
        icon="camera-outline"
        label={t(isRetake ? 'snapshot.retake' : 'snapshot.take')}
        accessibilityLabel={t(isRetake ? 'snapshot.retakeLabel' : 'snapshot.take')}
        isDisabled={isPending}
        onPress={() => setSheet({})}
        style={style}
      />
      <Sheet
        isOpen={sheet !== null}
        title={t('snapshot.source.title')}
        onClose={() => setSheet(null)}
        footer={
          <>
            <Button
              icon="camera-outline"
              label={t('snapshot.source.camera')}
              onPress={() => selectSource('camera')}
            />
            <Button
              variant="secondary"
              icon="images-outline"
              label={t('snapshot.source.library')}
              onPress={() => selectSource('library')}
            />
          </>
        }
      >
        {sheet?.problem ? (
          <Banner
            icon="alert-circle-outline"
            message={t(`snapshot.problems.${sheet.problem}`, { limit: MAX_PHOTO_MEGAPIXELS })}
          >
            {sheet.problem === 'blocked' && (
              <Button
                variant="link"
                label={t('common.openSystemSettings')}
                onPress={appState.openSystemSettings}
              />
            )}
          </Banner>
        ) : (
          <Typography color="textSecondary">{t('snapshot.source.message')}</Typography>
        )}
      </Sheet>
    </>
  );
}
