import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { removePhotoRequest } from '@/db/snapshot-files';
import { useAppStatus } from '@/hooks/use-app-status';
import { useEntryNavigation } from '@/hooks/use-entry-navigation';
import type { Layer } from '@/models/layer';
import { clearPhotoCaches } from '@/services/images/photo-cache';
import { useServices } from '@/services/services';
import { useStores } from '@/store/stores';

/**
 * At launch, opens the Crop screen with a photo that was taken while Android had killed the app.
 * Without one, deletes the copies that an earlier launch left in the cache.
 */
export function usePendingPhoto(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileStore, imagePicker, imageProcessor } = useServices();
  const { journalStore, overlayStore } = useStores();
  const { showDraft, exitEntry } = useEntryNavigation();
  const isActive = useAppStatus() === 'active';
  const hasStarted = useRef(false);

  function showLayerForm(layer: Layer): void {
    if (layer.status === 'draft') {
      showDraft(layer.id);
    } else {
      exitEntry(layer.pageId);
      navigation.navigate('EditLayer', { layerId: layer.id });
    }
  }

  /** Returns whether the Crop screen opened. */
  async function showPendingPhoto(): Promise<boolean> {
    const layerId = removePhotoRequest(fileStore);
    if (!layerId) return false;
    const photoUri = await imagePicker.getPendingPhotoUri();
    const layer = journalStore.getState().readLayer(layerId);
    if (!photoUri || !layer) return false;

    showLayerForm(layer);
    navigation.navigate('Crop', { layerId, photoUri });
    return true;
  }

  const recoverPhoto = useEffectEvent(async () => {
    try {
      if (await showPendingPhoto()) return;
    } catch {
      overlayStore.getState().showToast(t('snapshot.recoveryFailed'));
    }
    clearPhotoCaches(imagePicker, imageProcessor);
  });

  useEffect(() => {
    // Android delivers the camera's result just before the app becomes active.
    if (!isActive || hasStarted.current) return;
    hasStarted.current = true;
    recoverPhoto();
  }, [isActive]);
}
