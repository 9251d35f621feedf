import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import type { GuideGeometry } from '@/models/guide-geometry';
import { useServices } from '@/services/services';
import { useOverlayStore } from '@/store/stores';
import { createPrintDocument } from '../utils/print-document';

type PrintButtonProps = { geometry: GuideGeometry; paperAspect: number };

export function PrintButton({ geometry, paperAspect }: PrintButtonProps) {
  const { t } = useTranslation();
  const { printer } = useServices();
  const showToast = useOverlayStore((state) => state.showToast);
  const [isPrinting, setIsPrinting] = useState(false);

  async function printGuide(): Promise<void> {
    const [{ regionCode }] = getLocales();
    const { html, pageSize } = createPrintDocument(geometry, paperAspect, regionCode);
    setIsPrinting(true);
    try {
      await printer.printHtml(html, pageSize);
    } catch {
      showToast(t('print.failed'));
    } finally {
      setIsPrinting(false);
    }
  }

  return (
    <Button
      variant="link"
      icon="print-outline"
      label={t('print.action')}
      isDisabled={isPrinting}
      onPress={printGuide}
    />
  );
}
