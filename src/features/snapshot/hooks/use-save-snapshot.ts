import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSnapshotWriter } from '@/hooks/use-snapshot-writer';
import type { Quad } from '@/models/geometry';
import { clearPhotoCaches } from '@/services/images/photo-cache';
import { useServices } from '@/services/services';
import { useOverlayStore } from '@/store/stores';
import { createSnapshotImages, type Photo } from '../utils/snapshot-pipeline';

/** Stores a snapshot and closes the screen. After a failure the screen stays open for a retry. */
export function useSaveSnapshot(layerId: string, photo: Photo, paperAspect: number) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { imageProcessor } = useServices();
  const { setSnapshot } = useSnapshotWriter();
  const showToast = useOverlayStore((state) => state.showToast);
  const [isSaving, setIsSaving] = useState(false);

  async function saveSnapshot(corners: Quad): Promise<void> {
    setIsSaving(true);
    try {
      const images = await createSnapshotImages(imageProcessor, photo, corners, paperAspect);
      // Going back while the photo is being processed cancels the save.
      if (!navigation.isFocused()) return;
      setSnapshot(layerId, images);
      AccessibilityInfo.announceForAccessibility(t('snapshot.added'));
      navigation.goBack();
    } catch {
      setIsSaving(false);
      if (navigation.isFocused()) showToast(t('common.writeFailed'));
    } finally {
      if (!navigation.isFocused()) clearPhotoCaches(imageProcessor);
    }
  }

  return { isSaving, saveSnapshot };
}
